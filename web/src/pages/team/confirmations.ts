import type {Schemas} from '../../../../src/services/types';
import {
  changeRole,
  deleteRemovedAccount,
  type Invitation,
  removeMember,
  restoreMember,
  revokeInvitation,
  type TeamMember,
} from '../../api/team';
import type {Confirmation} from '../../components/ConfirmDialog';
import {formatQuantity} from '../../utils/format';

export function describeRoleChange(
  member: TeamMember,
  role: Schemas['Role'],
): Confirmation {
  const isPromotion = role === 'admin';
  return {
    title: `Make ${member.name} ${isPromotion ? 'an admin' : 'a member'}?`,
    message: isPromotion
      ? 'Admins manage the team and can open quotes, sales, customers, parcels and the Lockbox.'
      : 'They keep the gear they hold, and lose the team, the office sections and the Lockbox. Invitations they sent stop working.',
    confirmLabel: 'Change role',
    onConfirm: () => changeRole(member.id, role),
  };
}

export function describeRemoval(member: TeamMember): Confirmation {
  const heldItems =
    member.heldItemCount > 0
      ? ` They still hold ${formatQuantity(member.heldItemCount, 'item')}.`
      : '';
  return {
    title: `Remove ${member.name}?`,
    message: `They are signed out everywhere at once. Their history stays, and you can restore them later.${heldItems}`,
    confirmLabel: 'Remove',
    isDestructive: true,
    onConfirm: () => removeMember(member.id),
  };
}

export function describeRestoration(member: TeamMember): Confirmation {
  return {
    title: `Restore ${member.name}?`,
    message: `They can sign in again with their password, as ${member.role === 'admin' ? 'an admin' : 'a member'}.`,
    confirmLabel: 'Restore',
    onConfirm: () => restoreMember(member.id),
  };
}

export function describeAccountDeletion(member: TeamMember): Confirmation {
  return {
    title: `Delete the account of ${member.name}?`,
    message: `This frees ${member.email} for another workspace. Their name stays in the history. It can’t be undone.`,
    confirmLabel: 'Delete account',
    isDestructive: true,
    onConfirm: () => deleteRemovedAccount(member.id),
  };
}

export function describeRevocation(invitation: Invitation): Confirmation {
  return {
    title: 'Revoke this invitation?',
    message: `The link for ${invitation.email} stops working.`,
    confirmLabel: 'Revoke',
    isDestructive: true,
    onConfirm: () => revokeInvitation(invitation.id),
  };
}
