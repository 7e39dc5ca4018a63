import type {Quote} from '../../domain/quotes';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenDefinition} from '../../navigation/types';
import {
  createQuote,
  updateQuote,
} from '../../sync/operations/quotes.operations';
import {createReopenParamsGetter} from '../../utils/rejectedOperations';
import {QuoteEditScreen} from './QuoteEditScreen';
import {QuotesScreen} from './QuotesScreen';

export type QuotesRoutes = {
  [RouteName.Quotes]: undefined;
  [RouteName.QuoteEdit]:
    | {
        quoteId?: string;
        kind?: Quote['kind'];
        customerId?: string;
        operationId?: string;
      }
    | undefined;
};

export const QUOTES_SCREENS: ScreenDefinition[] = [
  {
    name: RouteName.Quotes,
    component: QuotesScreen,
    path: 'quotes',
    isAdminOnly: true,
  },
  {
    name: RouteName.QuoteEdit,
    component: QuoteEditScreen,
    path: 'edit-quote/:quoteId?',
    isAdminOnly: true,
    getParamsToReopen: createReopenParamsGetter(
      createQuote,
      updateQuote,
      'quoteId',
    ),
  },
];
