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
      title={t('auth.passwordReset.title')}
      onBack={navigation.goBack}
      link={{
        label: t('auth.passwordReset.back'),
        onPress: navigation.goBack,
      }}>
      <Text isMuted>{t('auth.passwordReset.hint')}</Text>
      <EmailField
        form={form}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      {isSent && (
        <Notice
          tone="success"
          title={t('auth.passwordReset.sentTitle')}
          text={t('auth.passwordReset.sent', {email: recipient})}
        />
      )}
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Button
        variant={isSent ? 'secondary' : 'primary'}
        label={t(
          isSent ? 'auth.passwordReset.sendAgain' : 'auth.passwordReset.send',
        )}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
