import { detailOf, SECTION_TITLES } from '@scanstead/client/scanDetail.js';
import { useLocalSearchParams } from 'expo-router';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { AnswerList } from '../../components/history/AnswerList.js';
import { FactList } from '../../components/history/FactList.js';
import { PlaceSection } from '../../components/history/PlaceSection.js';
import { RetryBanner } from '../../components/history/RetryBanner.js';
import { VerdictCard } from '../../components/history/VerdictCard.js';
import { openQuestions } from '../../components/questions/openQuestions.js';
import { Screen } from '../../components/Screen.js';
import { useKnownService, usePhone, useTimeZone } from '../../contexts/PhoneContext.js';
import { useScans } from '../../hooks/history/useScans.js';
import { strings } from '../../locales/index.js';
import { findDraft } from '../../scanning/answerDrafts.js';

const words = strings.history;

export function ScanRecordScreen() {
  const query = useScans([useLocalSearchParams().id]);
  return (
    <Screen title={words.detail}>
      <Loaded query={query}>
        {([scan]) =>
          scan ? (
            <ScanRecord scan={scan} />
          ) : (
            <EmptyState icon="search-outline" {...words.notFound} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ScanRecord({ scan }) {
  const phone = usePhone();
  const timeZone = useTimeZone();
  const service = useKnownService(scan.serviceId);
  const serviceName = service?.name ?? words.formerService;
  const detail = detailOf(scan, { service, serviceName, timeZone, phoneName: words.thisPhone });

  function resume() {
    const alone = { serviceId: scan.serviceId, scanIds: [scan.id], askAt: 'scan' };
    // A batch's draft names all its scans, so it is still asked once.
    openQuestions(findDraft(phone, alone) ?? alone);
  }

  return (
    <>
      {scan.syncError ? <RetryBanner message={words.notSent(scan.syncError)} /> : null}
      {detail.marks.map(({ id, tone, icon, explanation }) => (
        <Banner key={id} tone={tone} icon={icon} message={explanation} />
      ))}
      <VerdictCard scan={scan} detail={detail} />
      {service && scan.unanswered && !scan.voided ? (
        <Button label={words.resume} onPress={resume} />
      ) : null}
      <FactList title={SECTION_TITLES.useCase} facts={detail.useCase} />
      <FactList title={SECTION_TITLES.gs1} facts={detail.gs1} />
      <AnswerList scan={scan} service={service} />
      <FactList title={SECTION_TITLES.record} facts={detail.record} />
      <PlaceSection scan={scan} />
    </>
  );
}
