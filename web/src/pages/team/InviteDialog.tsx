import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {object} from 'yup';
import type {Schemas} from '../../../../src/services/types';
import {
  createInvitation,
  type Invitation,
  invitationsQuery,
} from '../../api/team';
import {ApiForm} from '../../components/ApiForm';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {CheckboxField, SelectField, TextField} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {emailSchema} from '../../utils/validation';
import {InvitationLink} from './InvitationLink';

const schema = object({email: emailSchema});

interface InviteDialogProps {
  invitee: Pick<Invitation, 'email' | 'role'>;
  onClose(): void;
}

export function InviteDialog({
  invitee: {email, role},
  onClose,
}: InviteDialogProps) {
  const queryClient = useQueryClient();
  const [result, setResult] = useState<{
    email: string;
    url: string;
    sendMail?: boolean;
  }>();

  async function invite(values: Schemas['InvitationCreate']) {
    setResult({...values, ...(await createInvitation(values))});
    queryClient.invalidateQueries(invitationsQuery);
  }

  if (result) {
    return (
      <Dialog title="Invitation ready" onClose={onClose}>
        {result.sendMail && (
          <Notice tone="success">
            An e-mail is on its way to {result.email}.
          </Notice>
        )}
        <p>
          This link lets {result.email} join. It is shown only now, so copy it
          if you want to pass it on yourself.
        </p>
        <InvitationLink url={result.url} />
        <Button onClick={onClose}>Done</Button>
      </Dialog>
    );
  }
  return (
    <Dialog title="Invite someone" onClose={onClose}>
      <ApiForm
        initialValues={{email, role, sendMail: true}}
        schema={schema}
        submitLabel="Create invitation"
        onSubmit={invite}>
        <TextField
          name="email"
          label="E-mail"
          type="email"
          autoComplete="off"
        />
        <SelectField
          name="role"
          label="Role"
          hint="Members work with gear, shoots and tasks. Admins also run the office and the team.">
          <option value="member">Member</option>
          <option value="admin">Admin</option>
        </SelectField>
        <CheckboxField name="sendMail" label="Send the link by e-mail" />
      </ApiForm>
    </Dialog>
  );
}
