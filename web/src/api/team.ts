import {queryOptions} from '@tanstack/react-query';
import type {Schemas} from '../../../src/services/types';
import {api, fetchAllPages} from './client';

export type TeamMember = Schemas['TeamMember'];
export type Invitation = Schemas['InvitationPublic'];

export const membersQuery = queryOptions({
  queryKey: ['members'],
  queryFn: () => fetchAllPages<TeamMember>('/members'),
});

export const outsideCrewQuery = queryOptions({
  queryKey: ['outsideCrew'],
  queryFn: () => fetchAllPages<Schemas['OutsideCrewPublic']>('/outside-crew'),
});

export const invitationsQuery = queryOptions({
  queryKey: ['invitations'],
  queryFn: () => fetchAllPages<Invitation>('/invitations'),
});

export async function createInvitation(
  body: Schemas['InvitationCreate'],
): Promise<Schemas['InvitationWithToken']> {
  return (await api.post('/invitations', body)).data;
}

export async function revokeInvitation(invitationId: string): Promise<void> {
  await api.delete(`/invitations/${invitationId}`);
}

export async function changeRole(
  memberId: string,
  role: Schemas['Role'],
): Promise<void> {
  await api.put(`/members/${memberId}`, {role});
}

export async function removeMember(memberId: string): Promise<void> {
  await api.delete(`/members/${memberId}`);
}

export async function restoreMember(memberId: string): Promise<void> {
  await api.post(`/members/${memberId}/restore`);
}

export async function deleteRemovedAccount(memberId: string): Promise<void> {
  await api.delete(`/members/${memberId}/account`);
}
