import {useSyncExternalStore} from 'react';
import type {Collection} from '../domain/Collection';
import type {
  CollectionName,
  Collections,
  Member,
  RecordOf,
  Workspace,
} from '../domain/records';
import type {WorkspaceData} from '../sync/view/applyPendingOps';
import {useSession} from './useSession';

/** `select` must return a primitive, a record or a collection, and never a new object or array. */
export function useDataSelector<Value>(
  select: (data: WorkspaceData) => Value,
): Value {
  const {engine} = useSession();
  return useSyncExternalStore(engine.subscribe, () => select(engine.getData()));
}

/** Renders again on every change. Prefer useCollection or useRecord in a row. */
export function useData(): WorkspaceData {
  return useDataSelector(data => data);
}

export function useCollection<Name extends CollectionName>(
  name: Name,
): Collection<RecordOf<Name>> {
  return useDataSelector((data: Collections) => data[name]);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useDataSelector((data: Collections) => data[name].get(id));
}

export function useIsPending(recordId: string | undefined): boolean {
  return useDataSelector(data => !!recordId && data.pendingIds.has(recordId));
}

export function useIsReplicaComplete(): boolean {
  return useDataSelector(data => data.isComplete);
}

export function useCurrentMember(): Member {
  const {profile} = useSession().account;
  return useRecord('members', profile.id) ?? profile;
}

export function useIsAdmin(): boolean {
  return useCurrentMember().role === 'admin';
}

export function useWorkspace(): Workspace {
  const {workspace} = useSession().account.profile;
  return useRecord('workspaces', workspace.id) ?? workspace;
}
