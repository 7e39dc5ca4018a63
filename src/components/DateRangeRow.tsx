import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {formatDateRange} from '../utils/dates';
import {Button} from './Button';
import {type DateRange, RangeCalendar} from './RangeCalendar';
import {SelectRow} from './SelectRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface DateRangeRowProps {
  label: string;
  /** YYYY-MM-DD, or empty while there is no range. */
  start: string | null;
  end: string | null;
  error?: string;
  onChange: (range: DateRange) => void;
}

/** A SelectRow that opens a calendar, in which two taps choose the first and the last day. */
export function DateRangeRow({
  label,
  start,
  end,
  error,
  onChange,
}: DateRangeRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const range = start && end ? {start, end} : null;
  const selectRange = (selectedRange: DateRange) => {
    setIsOpen(false);
    onChange(selectedRange);
  };
  return (
    <>
      <SelectRow
        icon={CalendarIcon}
        label={label}
        value={range && formatDateRange(range.start, range.end)}
        placeholder={t('common.notSet')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          title={label}
          initialRange={range}
          onSelect={selectRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateRangeSheetProps {
  title: string;
  initialRange: DateRange | null;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

function DateRangeSheet({
  title,
  initialRange,
  onSelect,
  onClose,
}: DateRangeSheetProps) {
  const {t} = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  const selectDay = (day: string) => {
    const isEnd = isChoosingEnd && range !== null && day >= range.start;
    setRange({start: isEnd ? range.start : day, end: day});
    setIsChoosingEnd(!isEnd);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Text isMuted aria-live="polite">
        {range && !isChoosingEnd
          ? formatDateRange(range.start, range.end)
          : t(
              isChoosingEnd
                ? 'common.calendar.chooseEnd'
                : 'common.calendar.chooseStart',
            )}
      </Text>
      <ScrollView style={styles.calendar}>
        <RangeCalendar range={range} onSelectDay={selectDay} />
      </ScrollView>
      <Button
        label={t('common.done')}
        isDisabled={!range}
        onPress={() => range && onSelect(range)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reaches into the sheet's padding, so that a day is 44 points wide on a 320-point screen.
  calendar: {marginHorizontal: -14},
});
