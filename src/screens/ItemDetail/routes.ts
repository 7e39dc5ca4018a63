import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {ItemDetailScreen} from './ItemDetailScreen';
import {ItemHistoryScreen} from './ItemHistoryScreen';
import {ItemNotesScreen} from './ItemNotesScreen';

export type ItemDetailRoutes = {
  [RouteName.ItemDetail]: {itemId: string};
  [RouteName.ItemHistory]: {itemId: string};
  [RouteName.ItemNotes]: {itemId: string; isWriting?: boolean};
};

export const ITEM_DETAIL_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.ItemDetail,
    component: ItemDetailScreen,
    path: 'items/:itemId',
  },
  {
    name: RouteName.ItemHistory,
    component: ItemHistoryScreen,
    path: 'items/:itemId/history',
  },
  {
    name: RouteName.ItemNotes,
    component: ItemNotesScreen,
    path: 'items/:itemId/notes',
  },
];
