import {useQueryClient} from '@tanstack/react-query';
import {Check, Copy} from 'lucide-react';
import {useRef, useState} from 'react';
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
import {Input} from '../../components/Input';
import {Notice} from '../../components/Notice';
import {emailSchema} from '../../utils/validation';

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
        <CopyableLink url={result.url} />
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
        <SelectField name="role" label="Role">
          <option value="member">Member: gear, shoots and tasks</option>
          <option value="admin">Admin: also the office and the team</option>
        </SelectField>
        <CheckboxField name="sendMail" label="Send the link by e-mail" />
      </ApiForm>
    </Dialog>
  );
}

function CopyableLink({url}: {url: string}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink() {
    // The selection lets the user copy by keyboard where the browser withholds the clipboard.
    inputRef.current?.select();
    await navigator.clipboard.writeText(url);
    setIsCopied(true);
  }

  return (
    <Input
      ref={inputRef}
      readOnly
      aria-label="Invitation link"
      value={url}
      accessory={
        <Button
          variant="secondary"
          isCompact
          icon={isCopied ? Check : Copy}
          onClick={copyLink}>
          {isCopied ? 'Copied' : 'Copy'}
        </Button>
      }
    />
  );
}
