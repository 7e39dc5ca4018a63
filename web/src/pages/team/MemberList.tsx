import {Trash2, UserMinus} from 'lucide-react';
import {Link} from 'react-router';
import type {Schemas} from '../../../../src/services/types';
import {useProfile} from '../../api/profile';
import type {TeamMember} from '../../api/team';
import {Button} from '../../components/Button';
import type {Confirmation} from '../../components/ConfirmDialog';
import {Avatar, Identity} from '../../components/Identity';
import {Select} from '../../components/Input';
import {Pill} from '../../components/Pill';
import {formatQuantity} from '../../utils/format';
import {
  describeAccountDeletion,
  describeRemoval,
  describeRestoration,
  describeRoleChange,
} from './confirmations';
import styles from './Team.module.css';

type ActionHandler = (confirmation: Confirmation) => void;

export function MemberList({
  members,
  onAction,
}: {
  members: TeamMember[];
  onAction: ActionHandler;
}) {
  const profile = useProfile();
  return (
    <ul className={styles.list}>
      {members.map(member => (
        <li key={member.id}>
          <Identity
            picture={<Avatar name={member.name} />}
            title={
              <>
                {member.name}{' '}
                {member.id === profile.id && <Pill tone="neutral">You</Pill>}
              </>
            }
            caption={
              member.isDeleted
                ? undefined
                : [member.jobTitle, member.email].filter(Boolean).join(' · ')
            }
          />
          {member.heldItemCount > 0 ? (
            <Link to={`/?holderId=${member.id}`}>
              Holds {formatQuantity(member.heldItemCount, 'item')}
            </Link>
          ) : (
            <small>No gear out</small>
          )}
          <div className={styles.actions}>
            <MemberActions member={member} onAction={onAction} />
          </div>
        </li>
      ))}
    </ul>
  );
}

function MemberActions({
  member,
  onAction,
}: {
  member: TeamMember;
  onAction: ActionHandler;
}) {
  if (member.isDeleted) {
    return <Pill tone="neutral">Account deleted</Pill>;
  }
  if (!member.isActive) {
    return (
      <>
        <Button
          variant="secondary"
          isCompact
          onClick={() => onAction(describeRestoration(member))}>
          Restore
        </Button>
        <Button
          variant="plain"
          isCompact
          icon={Trash2}
          aria-label={`Delete the account of ${member.name}`}
          onClick={() => onAction(describeAccountDeletion(member))}
        />
      </>
    );
  }
  return (
    <>
      <Select
        isCompact
        aria-label={`Role of ${member.name}`}
        value={member.role}
        onChange={event =>
          onAction(
            describeRoleChange(member, event.target.value as Schemas['Role']),
          )
        }>
        <option value="member">Member</option>
        <option value="admin">Admin</option>
      </Select>
      <Button
        variant="plain"
        isCompact
        icon={UserMinus}
        aria-label={`Remove ${member.name}`}
        onClick={() => onAction(describeRemoval(member))}
      />
    </>
  );
}
