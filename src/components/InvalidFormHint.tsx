import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {useColors} from '../theme';
import {Text} from './Text';

/** Explains a refused save beside its button, because the invalid field may be scrolled away. */
export function InvalidFormHint<Values>({form}: {form: FormikProps<Values>}) {
  const {t} = useTranslation();
  const colors = useColors();
  if (form.submitCount === 0 || form.isValid) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color={colors.tones.danger.text}
      align="center"
      aria-live="polite">
      {t('validation.checkFields')}
    </Text>
  );
}
