import {Unlink} from 'lucide-react';
import {useState} from 'react';
import {Link, useNavigate} from 'react-router';
import {object} from 'yup';
import {resetPassword} from '../../api/auth';
import {getApiError} from '../../api/errors';
import {ApiForm} from '../../components/ApiForm';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PasswordField} from '../../components/Field';
import {useToast} from '../../components/Toast';
import {AuthLayout} from '../../layout/AuthLayout';
import {newPasswordSchema} from '../../utils/validation';
import {useLinkToken} from './useLinkToken';

const schema = object({password: newPasswordSchema});

export function ResetPasswordPage() {
  const token = useLinkToken();
  const navigate = useNavigate();
  const showToast = useToast();
  const [expiredToken, setExpiredToken] = useState('');

  async function savePassword({password}: {password: string}) {
    try {
      await resetPassword({token, password});
    } catch (error) {
      if (getApiError(error)?.code === 'reset_link_expired') {
        setExpiredToken(token);
      }
      throw error;
    }
    showToast('Password changed. Use it in the app too.');
    navigate('/', {replace: true});
  }

  return (
    <AuthLayout title="Reset password">
      {!token || token === expiredToken ? (
        <Card>
          <EmptyState
            icon={Unlink}
            title="This link has expired"
            hint="A reset link works once, for an hour.">
            <Link to="/forgot-password">Send a new link</Link>
          </EmptyState>
        </Card>
      ) : (
        <Card
          title="Choose a new password"
          description="This signs you out on your other devices.">
          <ApiForm
            initialValues={{password: ''}}
            schema={schema}
            submitLabel="Save password"
            onSubmit={savePassword}>
            <PasswordField
              name="password"
              label="New password"
              hint="At least 8 characters."
              autoComplete="new-password"
            />
          </ApiForm>
        </Card>
      )}
    </AuthLayout>
  );
}
