import type {FormikProps} from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  FormField,
  MissingRecordScreen,
  OutdatedNotice,
  RowCard,
  SaveFooter,
  Screen,
} from '../../components';
import {DateRangeRow} from '../../components/DateRangeRow';
import {countDays, getTravelTotal} from '../../domain/shoots';
import {useIsNarrow, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/numbers';
import {ShootAssignmentFields} from './ShootAssignmentFields';
import {CURRENCY_CODE, type ShootFormValues, toShoot} from './shootForm';
import {type ShootFormOptions, useShootForm} from './useShootForm';

export function ShootEditScreen({route}: ScreenProps<RouteName.ShootEdit>) {
  const {t} = useTranslation();
  const {shootId, ...options} = route.params ?? {};
  const shoot = useRecord('shoots', shootId);
  if (shootId && !shoot) {
    return <MissingRecordScreen title={t('shoots.editShoot')} />;
  }
  return <ShootEditor shoot={shoot} {...options} />;
}

function ShootEditor(options: ShootFormOptions) {
  const {t} = useTranslation();
  const {form, isOutdated, reloadForm, saveShoot, confirmDeletion} =
    useShootForm(options);
  const {values} = form;

  return (
    <Screen
      title={t(options.shoot ? 'shoots.editShoot' : 'shoots.newShoot')}
      footer={<SaveFooter form={form} onSave={saveShoot} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      <Card>
        <FormField
          form={form}
          name="name"
          label={t('shoots.fields.name')}
          placeholder={t('shoots.fields.nameExample')}
        />
        <FormField
          form={form}
          name="location"
          label={t('shoots.fields.location')}
          placeholder={t('shoots.fields.locationExample')}
        />
      </Card>
      <RowCard>
        <DateRangeRow
          label={t('shoots.fields.dates')}
          start={values.start}
          end={values.end}
          error={form.errors.end}
          onChange={range => form.setValues({...values, ...range})}
        />
      </RowCard>
      <ShootAssignmentFields form={form} />
      <TravelFields form={form} />
      {options.shoot && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('shoots.delete.action')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}

function TravelFields({form}: {form: FormikProps<ShootFormValues>}) {
  const {t} = useTranslation();
  const isSideBySide = !useIsNarrow();
  const shoot = toShoot(form.values);
  const total = getTravelTotal(shoot);
  const hasTotal =
    Number(shoot.travelRatePerDay) > 0 &&
    shoot.end >= shoot.start &&
    CURRENCY_CODE.test(shoot.currency);
  return (
    <Card style={isSideBySide && styles.travel}>
      <View style={isSideBySide && styles.rate}>
        <FormField
          form={form}
          name="travelRatePerDay"
          label={t('shoots.fields.travelRate')}
          keyboardType="decimal-pad"
          placeholder="0"
          hint={
            hasTotal
              ? t('shoots.travelTotal', {
                  amount: formatMoney(total, shoot.currency),
                  count: countDays(shoot),
                })
              : undefined
          }
        />
      </View>
      <View style={isSideBySide && styles.currency}>
        <FormField
          form={form}
          name="currency"
          label={t('shoots.fields.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  travel: {flexDirection: 'row'},
  rate: {flex: 2},
  currency: {flex: 1},
});
