import type {ScreenDefinition} from '../../navigation/types';
import {getItemEditParams} from './itemForm';
import {InventoryScreen} from './InventoryScreen';
import {ItemEditScreen} from './ItemEditScreen';

export type InventoryRoutes = {
  Inventory: undefined;
  ItemDetail: {itemId: string};
  ItemEdit:
    {itemId?: string; scannedCode?: string; operationId?: string} | undefined;
};

export const INVENTORY_SCREENS: ScreenDefinition[] = [
  {name: 'Inventory', component: InventoryScreen, path: 'inventory'},
  {
    name: 'ItemEdit',
    component: ItemEditScreen,
    path: 'edit-item/:itemId?',
    getParamsToReopen: getItemEditParams,
  },
];
