import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {createItem, updateItem} from '../../sync/operations/items.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {ITEM_DETAIL_SCREENS, type ItemDetailRoutes} from '../ItemDetail/routes';
import {CaseContentsScreen} from './CaseContentsScreen';
import {InventoryScreen} from './InventoryScreen';
import {ItemEditScreen} from './ItemEditScreen';
import {PackCaseScreen} from './PackCaseScreen';

export type InventoryRoutes = ItemDetailRoutes & {
  [RouteName.Inventory]: undefined;
  [RouteName.CaseContents]: {caseId: string};
  [RouteName.PackCase]: {caseId: string};
  [RouteName.ItemEdit]:
    | {
        itemId?: string;
        scannedCode?: string;
        nfcUid?: string;
        operationId?: string;
      }
    | undefined;
};

export const INVENTORY_SCREENS: ScreenDefinition[] = [
  ...ITEM_DETAIL_SCREENS,
  {name: RouteName.Inventory, component: InventoryScreen, path: 'inventory'},
  {
    name: RouteName.ItemEdit,
    component: ItemEditScreen,
    path: 'edit-item/:itemId?',
    getParamsToReopen: createReopenParamsGetter(
      createItem,
      updateItem,
      'itemId',
    ),
  },
  {
    name: RouteName.CaseContents,
    component: CaseContentsScreen,
    path: 'cases/:caseId',
  },
  {
    name: RouteName.PackCase,
    component: PackCaseScreen,
    path: 'cases/:caseId/pack',
  },
];
