import type {ScreenDefinition} from '../../navigation/types';
import {ITEM_DETAIL_SCREENS, type ItemDetailRoutes} from '../ItemDetail/routes';
import {CaseContentsScreen} from './CaseContentsScreen';
import {InventoryScreen} from './InventoryScreen';
import {ItemEditScreen} from './ItemEditScreen';
import {getItemEditParams} from './itemForm';
import {PackCaseScreen} from './PackCaseScreen';

export type InventoryRoutes = ItemDetailRoutes & {
  Inventory: undefined;
  CaseContents: {caseId: string};
  PackCase: {caseId: string};
  ItemEdit:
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
  {name: 'Inventory', component: InventoryScreen, path: 'inventory'},
  {
    name: 'ItemEdit',
    component: ItemEditScreen,
    path: 'edit-item/:itemId?',
    getParamsToReopen: getItemEditParams,
  },
  {name: 'CaseContents', component: CaseContentsScreen, path: 'cases/:caseId'},
  {name: 'PackCase', component: PackCaseScreen, path: 'cases/:caseId/pack'},
];
