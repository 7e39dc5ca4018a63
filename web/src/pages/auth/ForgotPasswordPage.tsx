import {MailCheck} from 'lucide-react';
import {useState} from 'react';
import {Link} from 'react-router';
import {object} from 'yup';
import {requestPasswordReset} from '../../api/auth';
import {ApiForm} from '../../components/ApiForm';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {TextField} from '../../components/Field';
import {AuthLayout} from '../../layout/AuthLayout';
import {emailSchema} from '../../utils/validation';

const schema = object({email: emailSchema});

export function ForgotPasswordPage() {
  const [recipient, setRecipient] = useState<string>();

  async function sendLink({email}: {email: string}) {
    await requestPasswordReset(email);
    setRecipient(email);
  }

  return (
    <AuthLayout title="Forgot password">
      {recipient ? (
        <Card>
          <EmptyState
            icon={MailCheck}
            title="Check your inbox"
            hint={`If ${recipient} has an account, a link is on its way. It works for an hour.`}>
            <Link to="/sign-in">Back to sign in</Link>
          </EmptyState>
        </Card>
      ) : (
        <Card
          title="Forgot your password?"
          description="We’ll send you a link to choose a new one.">
          <ApiForm
            initialValues={{email: ''}}
            schema={schema}
            submitLabel="Send link"
            onSubmit={sendLink}>
            <TextField
              name="email"
              label="E-mail"
              type="email"
              autoComplete="username"
              autoFocus
            />
          </ApiForm>
          <Link to="/sign-in">Back to sign in</Link>
        </Card>
      )}
    </AuthLayout>
  );
}
