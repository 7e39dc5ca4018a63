import type {Schemas} from '../services/types';
import type {Collection, Identified} from './Collection';

type SyncChanges = Required<Schemas['SyncChanges']>;

export type CollectionName = keyof SyncChanges;

type RowOf<Columns> = Identified & {
  [Field in keyof Columns]: Columns[Field] extends (infer Value)[]
    ? Value
    : never;
};

export type RecordOf<Name extends CollectionName> = RowOf<
  SyncChanges[Name]['columns']
>;

/** Every synced record of a workspace, by collection. */
export type Collections = {
  readonly [Name in CollectionName]: Collection<RecordOf<Name>>;
};

export type Workspace = RecordOf<'workspaces'>;
export type Member = RecordOf<'members'>;
export type OutsideCrew = RecordOf<'outsideCrew'>;
export type Item = RecordOf<'items'>;
export type Checkout = RecordOf<'checkouts'>;
export type RepairTicket = RecordOf<'tickets'>;
export type PersonType = Schemas['PersonType'];
