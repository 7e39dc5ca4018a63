import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import type {Localization} from '../system';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
