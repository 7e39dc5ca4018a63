import * as checklists from './checklists.operations';
import * as checkouts from './checkouts.operations';
import * as comments from './comments.operations';
import * as crew from './crew.operations';
import * as customers from './customers.operations';
import type {OperationDefinition} from './defineOperation';
import * as itemCommands from './itemCommands.operations';
import * as items from './items.operations';
import * as kits from './kits.operations';
import * as notes from './notes.operations';
import * as notifications from './notifications.operations';
import * as parcels from './parcels.operations';
import * as quotes from './quotes.operations';
import * as repairs from './repairs.operations';
import * as sales from './sales.operations';
import * as shoots from './shoots.operations';
import * as stocktakes from './stocktakes.operations';
import * as tasks from './tasks.operations';

// Each of these modules exports operations and types only.
const MODULES: Record<string, {definition: OperationDefinition<unknown>}>[] = [
  checklists,
  checkouts,
  comments,
  crew,
  customers,
  itemCommands,
  items,
  kits,
  notes,
  notifications,
  parcels,
  quotes,
  repairs,
  sales,
  shoots,
  stocktakes,
  tasks,
];

const DEFINITIONS = new Map(
  MODULES.flatMap(
    Object.values<{definition: OperationDefinition<unknown>}>,
  ).map(({definition}) => [definition.type, definition]),
);

export function getOperationDefinition({
  type,
}: {
  type: string;
}): OperationDefinition<unknown> {
  const definition = DEFINITIONS.get(type);
  if (!definition) {
    throw new Error(`No operation has the type "${type}"`);
  }
  return definition;
}
