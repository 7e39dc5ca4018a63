import type {FormikProps} from 'formik';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  getFieldError,
  PersonPickerSheet,
  RowCard,
  SelectRow,
} from '../../components';
import {toggleId} from '../../domain/idLists';
import {useCollection, usePeople, useRecordCreation} from '../../hooks';
import {ShootClashWarning} from '../Bookings/ShootClashWarning';
import {KitPickerSheet} from '../Kits/KitPickerSheet';
import type {ShootFormValues} from './shootForm';

function joinNames(records: {name: string}[]): string {
  return records.map(({name}) => name).join(', ');
}

/** The crew and the kits of a shoot, with the bookings that those kits clash with. */
export function ShootAssignmentFields({
  form,
}: {
  form: FormikProps<ShootFormValues>;
}) {
  const {t} = useTranslation();
  const kits = useCollection('kits');
  const {values} = form;
  const crew = usePeople(values.crewIds);
  const [openSheet, setOpenSheet] = useState<'crew' | 'kits' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const togglePerson = (personId: string) =>
    form.setFieldValue('crewIds', toggleId(values.crewIds, personId));
  const toggleKit = (kitId: string) =>
    form.setFieldValue('kitIds', toggleId(values.kitIds, kitId));
  const openCrewEditor = useRecordCreation('outsideCrew', togglePerson);
  const openKitEditor = useRecordCreation('kits', toggleKit);

  const renderSheetButtons = (createLabel: string, openEditor: () => void) => (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={createLabel}
        onPress={() => {
          closeSheet();
          openEditor();
        }}
      />
      <Button label={t('common.done')} onPress={closeSheet} />
    </ButtonRow>
  );

  return (
    <>
      <RowCard>
        <SelectRow
          icon={Users}
          label={t('shoots.crew')}
          value={joinNames(crew)}
          placeholder={t('shoots.fields.choose')}
          error={getFieldError(form, 'crewIds')}
          onPress={() => setOpenSheet('crew')}
        />
        <SelectRow
          icon={Briefcase}
          label={t('kits.title')}
          value={joinNames(kits.getMany(values.kitIds))}
          placeholder={t('shoots.fields.choose')}
          error={getFieldError(form, 'kitIds')}
          onPress={() => setOpenSheet('kits')}
        />
      </RowCard>
      <ShootClashWarning {...values} />
      {openSheet === 'crew' && (
        <PersonPickerSheet
          title={t('shoots.crew')}
          values={values.crewIds}
          onSelect={togglePerson}
          onClose={closeSheet}
          footer={renderSheetButtons(t('common.outsideCrew'), openCrewEditor)}
        />
      )}
      {openSheet === 'kits' && (
        <KitPickerSheet
          kitIds={values.kitIds}
          onSelect={toggleKit}
          onClose={closeSheet}
          footer={
            <>
              <ShootClashWarning {...values} />
              {renderSheetButtons(t('kits.newKit'), openKitEditor)}
            </>
          }
        />
      )}
    </>
  );
}
