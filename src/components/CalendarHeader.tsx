import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {formatMonthHeading} from '../utils/months';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface CalendarHeaderProps {
  /** Any day of the month, as YYYY-MM-DD. */
  day: string;
  onShiftMonth: (monthOffset: number) => void;
}

/** Replaces the calendar library's header, which has its own locale data and unlabelled arrows. */
export function CalendarHeader({day, onShiftMonth}: CalendarHeaderProps) {
  const {t} = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          onPress={() => onShiftMonth(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="row"
          align="center"
          style={styles.column}>
          {formatMonthHeading(day)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => onShiftMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {moment.weekdaysMin(true).map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            isMuted
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}>
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
  weekdays: {paddingVertical: spacing.xs},
});
