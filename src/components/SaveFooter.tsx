import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {InvalidFormHint} from './InvalidFormHint';

interface SaveFooterProps<Values> {
  form: FormikProps<Values>;
  onSave: () => void;
}

/** The `footer` of an editor whose only action is Save. */
export function SaveFooter<Values>({form, onSave}: SaveFooterProps<Values>) {
  const {t} = useTranslation();
  return (
    <>
      <InvalidFormHint form={form} />
      <Button
        label={t('common.save')}
        isDisabled={form.isSubmitting}
        onPress={onSave}
      />
    </>
  );
}
