import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Icon,
  RowCard,
  type SelectOption,
  SelectRow,
  SelectSheet,
} from '../../components';
import {type Language, LANGUAGES} from '../../core/i18n';
import {usePreferences} from '../../hooks';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesCard() {
  const {t} = useTranslation();
  const {preferences, changePreferences} = usePreferences();
  return (
    <RowCard>
      <PreferenceRow
        icon={Languages}
        label={t('settings.language')}
        options={[
          {value: 'system', label: t('settings.systemLanguage')},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={preferences.language}
        onSelect={language => changePreferences({language})}
      />
      <PreferenceRow
        icon={SunMoon}
        label={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={preferences.appearance}
        onSelect={appearance => changePreferences({appearance})}
      />
    </RowCard>
  );
}

interface PreferenceRowProps<Value> {
  icon: Icon;
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onSelect,
}: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
