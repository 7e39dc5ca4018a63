import {useQuery} from '@tanstack/react-query';
import {PartyPopper, Unlink} from 'lucide-react';
import {useState} from 'react';
import {Link, useNavigate} from 'react-router';
import {object} from 'yup';
import type {Schemas} from '../../../../src/services/types';
import {acceptInvitation, fetchInvitationPreview} from '../../api/auth';
import {getApiError} from '../../api/errors';
import {ApiForm} from '../../components/ApiForm';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PasswordField, TextField} from '../../components/Field';
import {QueryContent} from '../../components/QueryContent';
import {AuthLayout} from '../../layout/AuthLayout';
import {nameSchema, newPasswordSchema} from '../../utils/validation';
import {useLinkToken} from './useLinkToken';

type Preview = Schemas['InvitationPreview'];

const schema = object({name: nameSchema, password: newPasswordSchema});

export function AcceptInvitationPage() {
  const [acceptedInvitation, setAcceptedInvitation] = useState<Preview>();
  return (
    <AuthLayout title="Accept invitation">
      {acceptedInvitation ? (
        <Welcome invitation={acceptedInvitation} />
      ) : (
        <InvitationForm onAccepted={setAcceptedInvitation} />
      )}
    </AuthLayout>
  );
}

function InvitationForm({onAccepted}: {onAccepted(invitation: Preview): void}) {
  const token = useLinkToken();
  const preview = useQuery({
    queryKey: ['invitationPreview', token],
    queryFn: () => fetchInvitationPreview(token),
  });
  const invitation = preview.data;
  const refusal = getApiError(preview.error);

  if (refusal?.code === 'invitation_expired' || refusal?.field === 'token') {
    return (
      <Card>
        <EmptyState
          icon={Unlink}
          title="This invitation no longer works"
          hint="An invitation works once, for 7 days. Ask an admin of the workspace for a new one.">
          <Link to="/sign-in">Already joined? Sign in</Link>
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card
      title={invitation && `Join ${invitation.workspaceName}`}
      description={
        invitation &&
        `${invitation.inviterName} invited you as ${invitation.role === 'admin' ? 'an admin' : 'a member'}.`
      }>
      <QueryContent query={preview}>
        {data => (
          <ApiForm
            initialValues={{email: data.email, name: '', password: ''}}
            schema={schema}
            submitLabel="Join workspace"
            onSubmit={async ({name, password}) => {
              await acceptInvitation({token, name, password});
              onAccepted(data);
            }}>
            <TextField
              name="email"
              label="E-mail"
              autoComplete="username"
              readOnly
            />
            <TextField
              name="name"
              label="Your name"
              autoComplete="name"
              autoFocus
            />
            <PasswordField
              name="password"
              label="Password"
              hint="At least 8 characters."
              autoComplete="new-password"
            />
          </ApiForm>
        )}
      </QueryContent>
    </Card>
  );
}

function Welcome({invitation}: {invitation: Preview}) {
  const navigate = useNavigate();
  return (
    <Card>
      <EmptyState
        icon={PartyPopper}
        title={`Welcome to ${invitation.workspaceName}`}
        hint={`To scan and check out gear, sign in to the Kitcall app as ${invitation.email}. The server address is ${window.location.origin}.`}>
        <Button onClick={() => navigate('/', {replace: true})}>
          Open the gear board
        </Button>
      </EmptyState>
    </Card>
  );
}
