import type {ScreenDefinition} from '../../navigation/types';
import {ItemDetailScreen} from './ItemDetailScreen';
import {ItemHistoryScreen} from './ItemHistoryScreen';
import {ItemNotesScreen} from './ItemNotesScreen';

export type ItemDetailRoutes = {
  ItemDetail: {itemId: string};
  ItemHistory: {itemId: string};
  ItemNotes: {itemId: string; isWriting?: boolean};
};

export const ITEM_DETAIL_SCREENS: ScreenDefinition[] = [
  {name: 'ItemDetail', component: ItemDetailScreen, path: 'items/:itemId'},
  {
    name: 'ItemHistory',
    component: ItemHistoryScreen,
    path: 'items/:itemId/history',
  },
  {name: 'ItemNotes', component: ItemNotesScreen, path: 'items/:itemId/notes'},
];
