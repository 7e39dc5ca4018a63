import {Link, Navigate, useLocation} from 'react-router';
import {object, string} from 'yup';
import {signIn} from '../../api/auth';
import {useSessionKey} from '../../api/session';
import {ApiForm} from '../../components/ApiForm';
import {Card} from '../../components/Card';
import {PasswordField, TextField} from '../../components/Field';
import {AuthLayout} from '../../layout/AuthLayout';
import {emailSchema} from '../../utils/validation';

const schema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export function SignInPage() {
  const {state} = useLocation();
  if (useSessionKey()) {
    return <Navigate to={state?.from ?? '/'} replace />;
  }
  return (
    <AuthLayout
      title="Sign in"
      footer="New here? Create a workspace in the Kitcall app.">
      <Card title="Sign in">
        <ApiForm
          initialValues={{email: '', password: ''}}
          schema={schema}
          submitLabel="Sign in"
          onSubmit={signIn}>
          <TextField
            name="email"
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
          />
          <PasswordField
            name="password"
            label="Password"
            autoComplete="current-password"
          />
        </ApiForm>
        <Link to="/forgot-password">Forgot password?</Link>
      </Card>
    </AuthLayout>
  );
}
