import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';
import type {DatePickerProps} from '../pickers';

export function NativeDatePicker({
  colorScheme,
  onChange,
  ...props
}: DatePickerProps) {
  return (
    <DatePicker
      {...props}
      style={styles.picker}
      theme={colorScheme}
      onDateChange={onChange}
    />
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
