import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Pill,
  type SelectOption,
  SelectSheet,
  Touchable,
} from '../../components';
import {sizes, type Tone} from '../../theme';

interface StatusButtonProps<Status> {
  options: SelectOption<Status>[];
  status: Status;
  tone: Tone;
  onChange: (status: Status) => void;
}

/** The header's status pill, which opens the choice of status. */
export function StatusButton<Status extends string>({
  options,
  status,
  tone,
  onChange,
}: StatusButtonProps<Status>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === status)?.label ?? '';
  return (
    <>
      <Touchable
        aria-label={`${t('office.status')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <Pill
          label={label}
          icon={ChevronDown}
          tone={tone === 'neutral' ? 'header' : tone}
        />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={t('office.status')}
          options={options}
          value={status}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    marginRight: 10,
    justifyContent: 'center',
  },
});
