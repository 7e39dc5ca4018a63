import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';
import type {RecoveryCodeForm} from './useRecoveryCodeForm';

export function RecoveryCodeField({form}: {form: RecoveryCodeForm}) {
  const {t} = useTranslation();
  return (
    <FormField
      form={form}
      name="code"
      label={t('lockbox.code.label')}
      hint={t('lockbox.code.hint')}
      placeholder={'XXXX XXXX XXXX XXXX\nXXXX XXXX XXXX XXXX'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={100}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={form.submitForm}
    />
  );
}
