import {
  describePhone,
  usePhoneSignOut,
  useSignedInPhones,
} from '@scanstead/client/admin/signedInPhones.js';
import { phoneWords as words } from '@scanstead/client/admin/words/users.js';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';

export function PhoneSection() {
  const query = useSignedInPhones();
  return (
    <Section
      title={words.title}
      description={query.data?.length === 0 ? words.none : words.summary}
    >
      <Loaded query={query}>
        {(phones) => phones.map((phone) => <PhoneRow key={phone.id} phone={phone} />)}
      </Loaded>
    </Section>
  );
}

function PhoneRow({ phone }) {
  const description = describePhone(phone, useSession().organisation.timeZone);
  return (
    <ListRow {...description}>
      <GuardedButton {...words.signOut(description)} change={usePhoneSignOut(phone)} />
    </ListRow>
  );
}
