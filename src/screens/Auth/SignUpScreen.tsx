import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, FormField, Notice} from '../../components';
import {useDevice, useSessionManager} from '../../hooks';
import {signUp} from '../../services/auth.api';
import {
  buildNewPassword,
  buildOptionalEmail,
  buildRequiredText,
} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {useAuthSubmit} from './useAuthSubmit';

const INITIAL_VALUES = {workspaceName: '', name: '', email: '', password: ''};

export function SignUpScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const {localization} = useDevice();

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: object({
      workspaceName: buildRequiredText(t),
      name: buildRequiredText(t),
      email: buildOptionalEmail(t).required(t('validation.required')),
      password: buildNewPassword(t),
    }),
    onSubmit: useAuthSubmit<typeof INITIAL_VALUES>((values, serverUrl) =>
      sessionManager.signIn(serverUrl, api =>
        signUp(api, {
          ...values,
          email: values.email.trim(),
          timeZone: localization.getTimeZone(),
          currency: localization.getCurrency(),
        }),
      ),
    ),
  });

  return (
    <AuthLayout
      title={t('auth.createWorkspace')}
      link={{
        prompt: t('auth.haveAccount'),
        label: t('auth.signIn'),
        onPress: navigation.goBack,
      }}>
      <FormField
        form={form}
        name="workspaceName"
        label={t('auth.workspaceName')}
        placeholder={t('auth.workspaceHint')}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} />
      <FormField
        form={form}
        name="password"
        label={t('auth.password')}
        placeholder={t('auth.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Button
        label={t('auth.signUp')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
