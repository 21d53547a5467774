import { describeLink, useRevoking } from '@scanstead/client/admin/reportLinks.js';
import { useSession } from '../session/useSession.js';
import { GuardedButton } from './GuardedButton.jsx';
import { ListRow } from './ListRow.jsx';

export function ReportLinkList({ links }) {
  return links.map((link) => <ReportLink key={link.id} link={link} />);
}

function ReportLink({ link }) {
  const { timeZone } = useSession().organisation;
  return (
    <ListRow {...describeLink(link, timeZone)}>
      <GuardedButton
        label="Revoke"
        title="Revoke this link?"
        message="Spreadsheets that use it stop updating at once."
        change={useRevoking(link)}
      />
    </ListRow>
  );
}
