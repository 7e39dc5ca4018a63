import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Pill, SelectSheet, Touchable} from '../../components';
import type {Quote} from '../../domain/quotes';
import {sizes} from '../../theme';
import {QUOTE_STATUS_TONES, QUOTE_STATUSES} from './quoteDisplay';

interface QuoteStatusButtonProps {
  status: Quote['status'];
  onChange: (status: Quote['status']) => void;
}

/** The header's status pill, which opens the choice of status. */
export function QuoteStatusButton({status, onChange}: QuoteStatusButtonProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`quotes.status.${status}`);
  return (
    <>
      <Touchable
        aria-label={`${t('office.status')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <Pill
          label={label}
          icon={ChevronDown}
          tone={status === 'draft' ? 'header' : QUOTE_STATUS_TONES[status]}
        />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={t('office.status')}
          options={QUOTE_STATUSES.map(value => ({
            value,
            label: t(`quotes.status.${value}`),
            description: t(`quotes.statusHint.${value}`),
          }))}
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
