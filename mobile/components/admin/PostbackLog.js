import {
  describePostback,
  STATE_OPTIONS,
  usePostbackLog,
} from '@scanstead/client/admin/developer.js';
import { developerWords } from '@scanstead/client/admin/words/developer.js';
import { useState } from 'react';
import { Button } from '../Button.js';
import { ChipRow } from '../ChipRow.js';
import { EmptyState, Loaded } from '../EmptyState.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showNotice } from '../Notices.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { MoreButton } from './MoreButton.js';

const words = developerWords.log;
const ICONS = { pending: 'time', delivered: 'checkmark-circle', failed: 'close-circle' };

export function PostbackLog({ timeZone }) {
  const [filters, onFilter] = useState({ state: '' });
  const log = usePostbackLog({ filters, onFilter, notify: showNotice });

  function list({ items }) {
    if (items.length === 0) return <EmptyState icon="paper-plane-outline" {...log.emptyWords} />;
    return (
      <>
        <ListSection title={words.title}>
          {items.map((postback) => (
            <Entry key={postback.id} postback={postback} timeZone={timeZone} log={log} />
          ))}
        </ListSection>
        <MoreButton query={log.query} />
      </>
    );
  }

  return (
    <>
      {log.testable.length > 0 ? (
        <ListSection>
          {log.testable.map(({ id, name, postbackUrl }) => (
            <ListRow
              key={id}
              label={name}
              description={postbackUrl}
              aside={
                <Button
                  kind="secondary"
                  label={words.test}
                  busy={log.isSending(id)}
                  onPress={() => log.test(id)}
                />
              }
            />
          ))}
        </ListSection>
      ) : null}
      <ChipRow options={STATE_OPTIONS} value={filters.state} onChange={log.showState} />
      {log.canResendAll ? (
        <Button
          kind="secondary"
          label={words.resendAll}
          busy={log.isResendingAll}
          onPress={log.resendAll}
        />
      ) : null}
      <Loaded query={log.query}>{list}</Loaded>
    </>
  );
}

function Entry({ postback, timeZone, log }) {
  const { id, problem } = postback;
  const { title, value, when, state, attempts } = describePostback(postback, timeZone);
  return (
    <ListRow
      label={title}
      description={`${when} · ${attempts}`}
      aside={
        <Button
          kind="secondary"
          label={words.resend}
          busy={log.isSending(id)}
          onPress={() => log.resend(id)}
        />
      }
    >
      {value ? <Text kind="code">{value}</Text> : null}
      {problem ? (
        <Text kind="detail" tone="bad">
          {problem}
        </Text>
      ) : null}
      <Tag {...state} icon={ICONS[postback.state]} />
    </ListRow>
  );
}
