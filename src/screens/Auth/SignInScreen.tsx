import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {object, string} from 'yup';
import {Button, Notice} from '../../components';
import {useSessionManager} from '../../hooks';
import {AuthRouteName} from '../../navigation/routeNames';
import {logIn} from '../../services/auth.api';
import {buildNextFieldProps} from '../../utils/focus';
import {buildOptionalEmail} from '../../utils/validation';
import {useAuthContext} from './AuthContext';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {useAuthSubmit} from './useAuthSubmit';

export function SignInScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const {lastEmail, signOutReason} = useAuthContext();
  const passwordRef = useRef<TextInput>(null);

  const initialValues = {email: lastEmail, password: ''};
  const form = useFormik({
    initialValues,
    validationSchema: object({
      email: buildOptionalEmail(t).required(t('validation.required')),
      password: string().required(t('validation.required')),
    }),
    onSubmit: useAuthSubmit<typeof initialValues>(
      ({email, password}, serverUrl) =>
        sessionManager.signIn(serverUrl, api =>
          logIn(api, {email: email.trim(), password}),
        ),
    ),
  });

  return (
    <AuthLayout
      title={t('auth.signIn')}
      link={{
        prompt: t('auth.newHere'),
        label: t('auth.createWorkspace'),
        onPress: () => navigation.navigate(AuthRouteName.SignUp),
      }}>
      {signOutReason && signOutReason !== 'requested' && (
        <Notice tone="info" text={t(`auth.signedOut.${signOutReason}`)} />
      )}
      <EmailField form={form} {...buildNextFieldProps(passwordRef)} />
      <PasswordField
        form={form}
        name="password"
        ref={passwordRef}
        label={t('auth.password')}

        autoComplete="current-password"

        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Button
        label={t('auth.signIn')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        isCompact
        variant="plain"
        label={t('auth.forgotPassword')}
        onPress={() =>
          navigation.navigate(AuthRouteName.ForgotPassword, {
            email: form.values.email,
          })
        }
      />
    </AuthLayout>
  );
}
