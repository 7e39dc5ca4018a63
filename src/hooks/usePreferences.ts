import {createContext} from 'react';
import type {Preferences} from '../core/preferences';
import {useRequiredContext} from './useRequiredContext';

export interface PreferencesValue {
  preferences: Preferences;
  changePreferences(changes: Partial<Preferences>): void;
}

export const PreferencesContext = createContext<PreferencesValue | null>(null);

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
