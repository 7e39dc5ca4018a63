import type {FormikProps} from 'formik';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Card, FormField, SegmentedControl} from '../../components';
import type {LockboxDoc} from '../../domain/lockbox';
import {buildRequiredText} from '../../utils/validation';

export type DocumentValues = Pick<LockboxDoc, 'title' | 'kind'>;

export function buildDocumentSchema(t: TFunction) {
  return object({title: buildRequiredText(t)});
}

export function DocumentFields({form}: {form: FormikProps<DocumentValues>}) {
  const {t} = useTranslation();
  const kinds = (['document', 'policy'] as const).map(value => ({
    value,
    label: t(`lockbox.kinds.${value}`),
  }));
  return (
    <Card>
      <FormField
        form={form}
        name="title"
        label={t('lockbox.fields.title')}
        hint={t('lockbox.fields.titleHint')}
      />
      <SegmentedControl
        options={kinds}
        value={form.values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
    </Card>
  );
}
