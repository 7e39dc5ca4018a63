import {Mail, X} from 'lucide-react';
import {useProfile} from '../../api/profile';
import type {Invitation} from '../../api/team';
import {Button} from '../../components/Button';
import type {Confirmation} from '../../components/ConfirmDialog';
import {Identity, Thumbnail} from '../../components/Identity';
import {Notice} from '../../components/Notice';
import {Pill} from '../../components/Pill';
import {formatDateTime} from '../../utils/format';
import {describeRevocation} from './confirmations';
import styles from './Team.module.css';

interface InvitationListProps {
  invitations: Invitation[];
  onRenew(invitation: Invitation): void;
  onAction(confirmation: Confirmation): void;
}

export function InvitationList({
  invitations,
  onRenew,
  onAction,
}: InvitationListProps) {
  const {timeZone} = useProfile().workspace;
  if (invitations.length === 0) {
    return (
      <Notice tone="neutral">
        No open invitations. Anyone you invite is listed here until they join.
      </Notice>
    );
  }
  return (
    <ul className={styles.list}>
      {invitations.map(invitation => (
        <li key={invitation.id}>
          <Identity
            picture={
              <Thumbnail>
                <Mail />
              </Thumbnail>
            }
            title={invitation.email}
            caption={
              invitation.role === 'admin'
                ? 'Invited as an admin'
                : 'Invited as a member'
            }
          />
          {Date.parse(invitation.expiresAt) < Date.now() ? (
            <Pill tone="warning">Expired</Pill>
          ) : (
            <small>
              Expires {formatDateTime(invitation.expiresAt, timeZone)}
            </small>
          )}
          <div className={styles.actions}>
            <Button
              variant="secondary"
              isCompact
              onClick={() => onRenew(invitation)}>
              Invite again
            </Button>
            <Button
              variant="plain"
              isCompact
              icon={X}
              aria-label={`Revoke the invitation of ${invitation.email}`}
              onClick={() => onAction(describeRevocation(invitation))}
            />
          </div>
        </li>
      ))}
    </ul>
  );
}
