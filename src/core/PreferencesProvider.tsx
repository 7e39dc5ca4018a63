import {type ReactNode, useMemo, useState} from 'react';
import {useColorScheme} from 'react-native';
import {useDevice} from '../hooks/useDevice';
import {PreferencesContext} from '../hooks/usePreferences';
import {ColorSchemeContext} from '../theme';
import {applyLanguage, resolveLanguageTag} from './i18n';
import {
  type Preferences,
  readPreferences,
  writePreferences,
} from './preferences';

/** Applies the language and the colour scheme, each of which follows the phone by default. */
export function PreferencesProvider({children}: {children: ReactNode}) {
  const {localization, storage} = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState(() => {
    const storedPreferences = readPreferences(storage);
    applyLanguage(
      resolveLanguageTag(
        storedPreferences.language,
        localization.getLanguageTags(),
      ),
    );
    return storedPreferences;
  });

  const value = useMemo(() => {
    const changePreferences = (changes: Partial<Preferences>) => {
      const changedPreferences = {...preferences, ...changes};
      writePreferences(storage, changedPreferences);
      applyLanguage(
        resolveLanguageTag(
          changedPreferences.language,
          localization.getLanguageTags(),
        ),
      );
      setPreferences(changedPreferences);
    };
    return {preferences, changePreferences};
  }, [localization, preferences, storage]);

  return (
    <PreferencesContext value={value}>
      <ColorSchemeContext
        value={
          preferences.appearance === 'system'
            ? systemScheme
            : preferences.appearance
        }>
        {children}
      </ColorSchemeContext>
    </PreferencesContext>
  );
}
