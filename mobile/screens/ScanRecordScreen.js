import { CAPTURE_LABELS, MODE_LABELS } from '@scanstead/client/labels.js';
import { checkedText, momentText, notableMarksOf } from '@scanstead/client/scanFacts.js';
import { cardFor } from '@scanstead/core/cards.js';
import { describeGs1Fields } from '@scanstead/core/gs1Display.js';
import { symbologyLabel, UNKNOWN_SYMBOLOGY } from '@scanstead/core/symbologies.js';
import { useLocalSearchParams } from 'expo-router';
import { Banner } from '../components/Banner.js';
import { Button } from '../components/Button.js';
import { EmptyState, Loaded } from '../components/EmptyState.js';
import { AnswerList } from '../components/history/AnswerList.js';
import { FactList } from '../components/history/FactList.js';
import { PlaceSection } from '../components/history/PlaceSection.js';
import { RetryBanner } from '../components/history/RetryBanner.js';
import { VerdictCard } from '../components/history/VerdictCard.js';
import { openQuestions } from '../components/questions/openQuestions.js';
import { Screen } from '../components/Screen.js';
import { useAssignedService, usePhone, useTimeZone } from '../contexts/PhoneContext.js';
import { useScans } from '../hooks/useScans.js';
import { strings } from '../locales/index.js';
import { findDraft } from '../scanning/answerDrafts.js';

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
  const service = useAssignedService(scan.serviceId);
  const gs1Fields = describeGs1Fields(scan.gs1, scan.scannedAt);
  const card = service && cardFor(service, scan, { timeZone });

  function resume() {
    const alone = { serviceId: scan.serviceId, scanIds: [scan.id], askAt: 'scan' };
    // A batch's draft names all its scans, so it is still asked once.
    openQuestions(findDraft(phone, alone) ?? alone);
  }

  return (
    <>
      {scan.syncError ? <RetryBanner message={words.notSent(scan.syncError)} /> : null}
      {notableMarksOf(scan).map(({ id, tone, icon, explanation }) => (
        <Banner key={id} tone={tone} icon={icon} message={explanation} />
      ))}
      <VerdictCard scan={scan} headline={card?.headline} timeZone={timeZone} />
      {service && scan.unanswered && !scan.voided ? (
        <Button label={words.resume} onPress={resume} />
      ) : null}
      {card ? <FactList facts={card.facts} /> : null}
      <FactList
        title={words.gs1}
        facts={gs1Fields.map(({ label, text }) => ({ label, value: text }))}
      />
      <AnswerList scan={scan} service={service} />
      <FactList title={words.record} facts={factsOf(scan, service, timeZone)} />
      <PlaceSection scan={scan} />
    </>
  );
}

function factsOf(scan, service, timeZone) {
  const { captureType, symbology, syncState, syncedAt } = scan;
  const mode = captureType === 'camera' ? ` · ${MODE_LABELS[scan.mode]}` : '';
  return [
    { label: words.service, value: service?.name ?? words.formerService },
    { label: words.who, value: scan.username },
    { label: words.when, value: momentText(scan.scannedAt, timeZone) },
    { label: words.station, value: scan.station },
    { label: words.how, value: CAPTURE_LABELS[captureType] + mode },
    { label: words.symbology, value: symbology !== UNKNOWN_SYMBOLOGY && symbologyLabel(symbology) },
    { label: words.check, value: checkedText(scan, words.thisPhone) },
    { label: words.note, value: scan.note },
    { label: words.syncedAt, value: syncState === 'synced' && momentText(syncedAt, timeZone) },
  ];
}
