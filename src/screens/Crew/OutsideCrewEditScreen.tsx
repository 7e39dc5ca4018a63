import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormField,
  MissingRecordScreen,
  Notice,
  OutdatedNotice,
  SaveFooter,
  Screen,
} from '../../components';
import {itemsByHolder} from '../../domain/inventory';
import {useDataSelector, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {
  type OutsideCrewFormOptions,
  useOutsideCrewForm,
} from './useOutsideCrewForm';

export function OutsideCrewEditScreen({
  route,
}: ScreenProps<RouteName.OutsideCrewEdit>) {
  const {t} = useTranslation();
  const {crewId, ...options} = route.params ?? {};
  const person = useRecord('outsideCrew', crewId);
  if (crewId && !person) {
    return <MissingRecordScreen title={t('crew.editPerson')} />;
  }
  return <OutsideCrewEditor person={person} {...options} />;
}

function OutsideCrewEditor(options: OutsideCrewFormOptions) {
  const {t} = useTranslation();
  const {person} = options;
  const {form, isOutdated, reloadForm, saveAndLeave, confirmDeletion} =
    useOutsideCrewForm(options);
  const heldCount = useDataSelector(
    data => itemsByHolder.find(data.items, person?.id).length,
  );

  return (
    <Screen
      title={t(person ? 'crew.editPerson' : 'crew.newPerson')}
      footer={<SaveFooter form={form} onSave={saveAndLeave} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      <Card>
        <FormField
          form={form}
          name="name"
          label={t('crew.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="jobTitle"
          label={t('crew.fields.jobTitle')}
          placeholder={t('crew.fields.jobTitleExample')}
        />
        <FormField
          form={form}
          name="company"
          label={t('crew.fields.company')}
          autoCapitalize="words"
        />
      </Card>
      <Card>
        <FormField
          form={form}
          name="phone"
          label={t('crew.fields.phone')}
          keyboardType="phone-pad"
        />
        <FormField
          form={form}
          name="email"
          label={t('crew.fields.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {heldCount > 0 && (
        <Notice
          tone="neutral"
          text={t('crew.delete.blocked', {count: heldCount})}
        />
      )}
      {person && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('crew.delete.action')}
          isDisabled={heldCount > 0}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
