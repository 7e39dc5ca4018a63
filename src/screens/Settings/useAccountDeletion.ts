import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useConfirm} from '../../components';
import type {Member} from '../../domain/records';
import {
  useCollection,
  useCurrentMember,
  useSession,
  useSessionManager,
} from '../../hooks';
import {deleteAccount} from '../../services/account.api';
import {withFormErrors} from '../../utils/forms';

/** What a deletion covers. It is `blocked` for the last admin of a team. */
type DeletionScope = 'account' | 'workspace' | 'blocked';

function getDeletionScope(
  member: Member,
  members: readonly Member[],
): DeletionScope {
  const teammates = members.filter(
    ({id, isActive}) => isActive && id !== member.id,
  );
  if (member.role !== 'admin' || teammates.some(({role}) => role === 'admin')) {
    return 'account';
  }
  return teammates.length > 0 ? 'blocked' : 'workspace';
}

export function useAccountDeletion() {
  const {t} = useTranslation();
  const session = useSession();
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const scope = getDeletionScope(
    useCurrentMember(),
    useCollection('members').getAll(),
  );

  const form = useFormik<{password: string}>({
    initialValues: {password: ''},
    validationSchema: object({
      password: string().required(t('validation.required')),
    }),
    onSubmit: withFormErrors(async ({password}) => {
      const isConfirmed = await confirm({
        title: t('settings.deletion.confirmTitle'),
        message: t('settings.deletion.confirmMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        const body = {password, deleteWorkspace: scope === 'workspace'};
        await session.runTokenRevocation(() =>
          deleteAccount(session.api, body),
        );
        await sessionManager.signOut('deleted');
      }
    }),
  });
  return {form, scope};
}
