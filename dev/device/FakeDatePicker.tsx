import moment, {type unitOfTime} from 'moment';
import {useEffect} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import type {DatePicker, DatePickerProps} from '../../src/device/pickers';
import {COLORS} from '../../src/theme/colors';
import {radii, sizes} from '../../src/theme/metrics';
import {typography} from '../../src/theme/typography';

export type FakeDatePicker = DatePicker & {
  /** Turns the most recently mounted picker to `date`. */
  selectDate(date: Date): void;
};

interface Wheel {
  unit: unitOfTime.DurationConstructor;
  step: number;
  flex: number;
  format: (date: Date, locale: string) => string;
}

const formatWith =
  (options: Intl.DateTimeFormatOptions) => (date: Date, locale: string) =>
    date.toLocaleDateString(locale, options);

const WHEELS: Record<DatePickerProps['mode'], Wheel[]> = {
  date: [
    {unit: 'day', step: 1, flex: 1, format: formatWith({day: 'numeric'})},
    {unit: 'month', step: 1, flex: 2, format: formatWith({month: 'long'})},
    {unit: 'year', step: 1, flex: 1, format: formatWith({year: 'numeric'})},
  ],
  datetime: [
    {
      unit: 'day',
      step: 1,
      flex: 2.5,
      format: formatWith({weekday: 'short', day: 'numeric', month: 'short'}),
    },
    {unit: 'hour', step: 1, flex: 1, format: date => moment(date).format('HH')},
    {
      unit: 'minute',
      step: 5,
      flex: 1,
      format: date => moment(date).format('mm'),
    },
  ],
};

const ROW_OFFSETS = [-2, -1, 0, 1, 2];

function changeDate(
  {minimumDate, onChange}: DatePickerProps,
  date: Date,
): void {
  onChange(minimumDate && date < minimumDate ? minimumDate : date);
}

function Wheels(props: DatePickerProps) {
  const colors = COLORS[props.colorScheme];
  return (
    <View style={styles.wheels} testID="date-picker">
      <View style={[styles.selection, {backgroundColor: colors.accentTint}]} />
      {WHEELS[props.mode].map(({unit, step, flex, format}) => (
        <View key={unit} style={{flex}}>
          {ROW_OFFSETS.map(offset => {
            const date = moment(props.date)
              .add(offset * step, unit)
              .toDate();
            const opacity = 1 - Math.abs(offset) * 0.3;
            return (
              <Pressable
                key={offset}
                role="button"
                style={styles.row}
                onPress={() => changeDate(props, date)}>
                <Text
                  style={[
                    offset === 0 ? typography.row : typography.body,
                    {color: colors.text, opacity},
                  ]}>
                  {format(date, props.locale)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

export function createFakeDatePicker(): FakeDatePicker {
  const mountedPickers = new Set<DatePickerProps>();

  function Picker(props: DatePickerProps) {
    useEffect(() => {
      mountedPickers.add(props);
      return () => {
        mountedPickers.delete(props);
      };
    }, [props]);
    return <Wheels {...props} />;
  }

  Picker.selectDate = (date: Date) => {
    const props = [...mountedPickers].at(-1);
    if (!props) {
      throw new Error('Cannot select a date: no date picker is mounted');
    }
    changeDate(props, date);
  };

  return Picker;
}

const styles = StyleSheet.create({
  wheels: {flexDirection: 'row', alignSelf: 'center', width: 280},
  selection: {
    position: 'absolute',
    top: sizes.touchTarget * 2,
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
  },
  row: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
