import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {object} from 'yup';
import {Button, FormField, Notice} from '../../components';
import {useDevice, useSessionManager} from '../../hooks';
import {signUp} from '../../services/auth.api';
import {buildNextFieldProps} from '../../utils/focus';
import {
  buildNewPassword,
  buildOptionalEmail,
  buildRequiredText,
} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {useAuthSubmit} from './useAuthSubmit';

const INITIAL_VALUES = {workspaceName: '', name: '', email: '', password: ''};

export function SignUpScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const {localization} = useDevice();
  const nameRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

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
      hasLongForm
      onBack={navigation.goBack}
      link={{
        prompt: t('auth.haveAccount'),
        label: t('auth.signIn'),
        onPress: navigation.goBack,
      }}>
      <FormField
        form={form}
        name="workspaceName"
        label={t('auth.workspaceName')}
        hint={t('auth.workspaceHint')}
        autoCapitalize="words"
        {...buildNextFieldProps(nameRef)}
      />
      <FormField
        form={form}
        name="name"
        ref={nameRef}
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...buildNextFieldProps(emailRef)}
      />
      <EmailField
        form={form}
        ref={emailRef}
        {...buildNextFieldProps(passwordRef)}
      />
      <PasswordField
        form={form}
        name="password"
        ref={passwordRef}
        label={t('auth.password')}
        hint={t('auth.passwordHint')}

        autoComplete="new-password"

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
