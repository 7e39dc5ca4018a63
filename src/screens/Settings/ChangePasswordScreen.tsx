import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {object, string} from 'yup';
import {Button, Card, Notice, Screen, showToast} from '../../components';
import {useDiscardGuard, useSession} from '../../hooks';
import {changePassword} from '../../services/account.api';
import type {Schemas} from '../../services/types';
import {buildNextFieldProps} from '../../utils/focus';
import {withFormErrors} from '../../utils/forms';
import {buildNewPassword} from '../../utils/validation';
import {PasswordField} from '../Auth/PasswordField';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const session = useSession();
  const newPasswordRef = useRef<TextInput>(null);

  const form = useFormik<Schemas['PasswordChange']>({
    initialValues: {currentPassword: '', newPassword: ''},
    validationSchema: object({
      currentPassword: string().required(t('validation.required')),
      newPassword: buildNewPassword(t),
    }),
    onSubmit: withFormErrors(async values => {
      await session.runTokenRevocation(async () =>
        session.setToken(await changePassword(session.api, values)),
      );
      session.reconnect();
      showToast(t('settings.password.changed'));
      leave();
    }),
  });
  const leave = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('settings.password.change')}
      footer={
        <Button
          label={t('settings.password.change')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('settings.password.current')}

          autoComplete="current-password"

          {...buildNextFieldProps(newPasswordRef)}
        />
        <PasswordField
          form={form}
          name="newPassword"
          ref={newPasswordRef}
          label={t('settings.password.new')}
          hint={t('auth.passwordHint')}

          autoComplete="new-password"

          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice tone="info" text={t('settings.password.notice')} />
    </Screen>
  );
}
