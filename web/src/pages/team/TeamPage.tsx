import {useQuery} from '@tanstack/react-query';
import {UserPlus} from 'lucide-react';
import {useState} from 'react';
import {type Invitation, invitationsQuery, membersQuery} from '../../api/team';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {type Confirmation, ConfirmDialog} from '../../components/ConfirmDialog';
import {Page} from '../../components/Page';
import {QueryContent} from '../../components/QueryContent';
import {InvitationList} from './InvitationList';
import {InviteDialog} from './InviteDialog';
import {MemberList} from './MemberList';

export function TeamPage() {
  const members = useQuery(membersQuery);
  const invitations = useQuery(invitationsQuery);
  const [invitee, setInvitee] = useState<Pick<Invitation, 'email' | 'role'>>();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  // A deleted account is listed only while it holds gear that someone must recover.
  const removedMembers = (members.data ?? []).filter(
    member =>
      !member.isActive && (!member.isDeleted || member.heldItemCount > 0),
  );

  return (
    <Page title="Team" description="Who can sign in, and what they can do.">
      <Card
        title="Members"
        description="Members work with gear and shoots. Admins also run the office and the team."
        action={
          <Button
            icon={UserPlus}
            onClick={() => setInvitee({email: '', role: 'member'})}>
            Invite someone
          </Button>
        }>
        <QueryContent query={members}>
          {data => (
            <MemberList
              members={data.filter(member => member.isActive)}
              onAction={setConfirmation}
            />
          )}
        </QueryContent>
      </Card>
      <Card title="Invitations" description="A link works once, for 7 days.">
        <QueryContent query={invitations}>
          {data => (
            <InvitationList
              invitations={data}
              onRenew={setInvitee}
              onAction={setConfirmation}
            />
          )}
        </QueryContent>
      </Card>
      {removedMembers.length > 0 && (
        <Card
          title="Removed members"
          description="They can’t sign in. Their history and the gear they hold stay visible.">
          <MemberList members={removedMembers} onAction={setConfirmation} />
        </Card>
      )}
      {invitee && (
        <InviteDialog invitee={invitee} onClose={() => setInvitee(undefined)} />
      )}
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          onConfirm={async () => {
            await confirmation.onConfirm();
            await Promise.all([members.refetch(), invitations.refetch()]);
          }}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </Page>
  );
}
