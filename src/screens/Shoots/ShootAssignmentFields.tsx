import {useNavigation} from '@react-navigation/native';
import type {FormikProps} from 'formik';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  getFieldError,
  PersonPickerSheet,
  RowCard,
  SelectRow,
  SelectSheet,
} from '../../components';
import {toggleId} from '../../domain/idLists';
import {searchKits} from '../../domain/kits';
import {useCollection} from '../../hooks';
import {ShootClashWarning} from '../Bookings/ShootClashWarning';
import {usePeople} from '../Crew/usePeople';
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
  const navigation = useNavigation();
  const kits = useCollection('kits');
  const {values} = form;
  const crew = usePeople(values.crewIds);
  const [openSheet, setOpenSheet] = useState<'crew' | 'kits' | null>(null);
  const kitOptions = useMemo(
    () => searchKits(kits).map(kit => ({value: kit.id, label: kit.name})),
    [kits],
  );
  const closeSheet = () => setOpenSheet(null);

  const renderSheetButtons = (
    createLabel: string,
    editor: 'OutsideCrewEdit' | 'KitEdit',
  ) => (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={createLabel}
        onPress={() => {
          closeSheet();
          navigation.navigate(editor);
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
          onSelect={personId =>
            form.setFieldValue('crewIds', toggleId(values.crewIds, personId))
          }
          onClose={closeSheet}
          footer={renderSheetButtons(
            t('common.outsideCrew'),
            'OutsideCrewEdit',
          )}
        />
      )}
      {openSheet === 'kits' && (
        <SelectSheet
          title={t('kits.title')}
          options={kitOptions}
          values={values.kitIds}
          emptyText={t('kits.empty.title')}
          onSelect={kitId =>
            form.setFieldValue('kitIds', toggleId(values.kitIds, kitId))
          }
          onClose={closeSheet}
          footer={
            <>
              <ShootClashWarning {...values} />
              {renderSheetButtons(t('kits.newKit'), 'KitEdit')}
            </>
          }
        />
      )}
    </>
  );
}
