import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, Notice, Text} from '../../components';
import {AuthRouteName} from '../../navigation/routeNames';
import type {AuthRoutes} from '../../navigation/types';
import {requestPasswordReset} from '../../services/account.api';
import {createApiClient} from '../../services/apiClient';
import {buildOptionalEmail} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {useAuthSubmit} from './useAuthSubmit';

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthRoutes, AuthRouteName.ForgotPassword>) {
  const {t} = useTranslation();
  const [recipient, setRecipient] = useState<string>();

  const form = useFormik({
    initialValues: {email: route.params?.email ?? ''},
    validationSchema: object({
      email: buildOptionalEmail(t).required(t('validation.required')),
    }),
    onSubmit: useAuthSubmit<{email: string}>(async ({email}, serverUrl) => {
      setRecipient(undefined);
      await requestPasswordReset(createApiClient(serverUrl), email.trim());
      setRecipient(email.trim());
    }),
  });
  const isSent = recipient === form.values.email.trim();

  return (
    <AuthLayout
      title={t('settings.forgotPassword.title')}
      link={{
        label: t('settings.forgotPassword.back'),
        onPress: navigation.goBack,
      }}>
      <Text isMuted>{t('settings.forgotPassword.hint')}</Text>
      <EmailField form={form} />
      {isSent && (
        <Notice
          tone="success"
          title={t('settings.forgotPassword.sentTitle')}
          text={t('settings.forgotPassword.sent', {email: recipient})}
        />
      )}
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Button
        variant={isSent ? 'secondary' : 'primary'}
        label={t(
          isSent
            ? 'settings.forgotPassword.sendAgain'
            : 'settings.forgotPassword.send',
        )}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
