import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../hooks/useDevice';
import {useColorSchemeName} from '../theme';
import {formatDate, formatDateTime, toCalendarDate} from '../utils/dates';
import {Button, ButtonRow} from './Button';
import type {Icon} from './Icon';
import {SelectRow} from './SelectRow';
import {Sheet} from './Sheet';

interface DateRowProps {
  label: string;
  /** `date` holds YYYY-MM-DD, and `datetime` an ISO timestamp. */
  mode: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string) => void;
  /** If set, the sheet offers to remove the value. */
  onClear?: () => void;
  icon?: Icon;
  error?: string | false;
}

/** A SelectRow that opens the platform's date wheel in a sheet. */
export function DateRow({
  label,
  mode,
  value,
  onChange,
  onClear,
  icon,
  error,
}: DateRowProps) {
  const {t} = useTranslation();
  const {datePicker: DatePicker} = useDevice();
  const colorScheme = useColorSchemeName();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const isDateOnly = mode === 'date';

  const openSheet = () => {
    const defaultDate = isDateOnly
      ? moment()
      : moment().add(1, 'day').hour(18).startOf('hour');
    setDraftDate((value ? moment(value) : defaultDate).toDate());
  };
  const closeSheet = (commit?: () => void) => {
    setDraftDate(null);
    commit?.();
  };

  return (
    <>
      <SelectRow
        icon={icon ?? (isDateOnly ? Calendar : Clock)}
        label={label}
        value={
          value && (isDateOnly ? formatDate(value) : formatDateTime(value))
        }
        placeholder={t('common.notSet')}
        error={error}
        onPress={openSheet}
      />
      {draftDate && (
        <Sheet title={label} onClose={() => closeSheet()}>
          <View style={styles.picker}>
            <DatePicker
              mode={mode}
              date={draftDate}
              locale={moment.locale()}
              colorScheme={colorScheme}
              onChange={setDraftDate}
            />
          </View>
          <ButtonRow>
            {onClear && !!value && (
              <Button
                variant="secondary"
                label={t('common.remove')}
                onPress={() => closeSheet(onClear)}
              />
            )}
            <Button
              label={t('common.done')}
              onPress={() =>
                closeSheet(() =>
                  onChange(
                    isDateOnly
                      ? toCalendarDate(draftDate)
                      : draftDate.toISOString(),
                  ),
                )
              }
            />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({picker: {alignItems: 'center'}});
