import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Notice,
  Screen,
  Text,
} from '../../components';
import {itemsByHolder} from '../../domain/inventory';
import {
  useCollection,
  useCurrentMember,
  useSyncCounts,
  useWorkspace,
} from '../../hooks';
import {PasswordField} from '../Auth/PasswordField';
import {useAccountDeletion} from './useAccountDeletion';
import {useOpenWebPage} from './useOpenWebPage';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const openWebPage = useOpenWebPage();
  const {form, scope} = useAccountDeletion();

  if (scope === 'blocked') {
    return (
      <Screen title={t('settings.deletion.title')}>
        <EmptyState
          icon={ShieldUser}
          title={t('settings.deletion.lastAdmin')}
          hint={t('settings.deletion.lastAdminHint')}
          action={{
            label: t('settings.deletion.manageTeam'),
            icon: ExternalLink,
            onPress: () => openWebPage('team'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          {!!form.status && <Notice tone="danger" text={form.status} />}
          <Button
            variant="danger"
            label={t(
              scope === 'workspace'
                ? 'settings.deletion.withWorkspace'
                : 'settings.deletion.title',
            )}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      {scope === 'workspace' ? (
        <WorkspaceConsequences onExport={() => openWebPage('import-export')} />
      ) : (
        <AccountConsequences />
      )}
      <Card>
        <PasswordField
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('settings.deletion.passwordHint')}

          autoComplete="current-password"
        />
      </Card>
    </Screen>
  );
}

function AccountConsequences() {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const {pendingCount} = useSyncCounts();
  const heldItemCount = itemsByHolder.find(
    useCollection('items'),
    useCurrentMember().id,
  ).length;
  return (
    <>
      <Card>
        <Paragraph
          title={t('settings.deletion.erased')}
          text={t('settings.deletion.erasedAccount')}
        />
        <Divider />
        <Paragraph
          title={t('settings.deletion.kept')}
          text={t('settings.deletion.keptHistory', {workspace: workspace.name})}
        />
      </Card>
      {heldItemCount > 0 && (
        <Notice
          tone="warning"
          text={t('settings.deletion.heldItems', {count: heldItemCount})}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          text={t('settings.deletion.pending', {count: pendingCount})}
        />
      )}
    </>
  );
}

function WorkspaceConsequences({onExport}: {onExport: () => void}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  return (
    <Card>
      <Paragraph
        title={t('settings.deletion.erased')}
        text={t('settings.deletion.erasedWorkspace', {
          workspace: workspace.name,
        })}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Download}
        label={t('settings.deletion.exportFirst')}
        onPress={onExport}
      />
    </Card>
  );
}

function Paragraph({title, text}: {title: string; text: string}) {
  return (
    <View>
      <Text role="heading" variant="row">
        {title}
      </Text>
      <Text isMuted>{text}</Text>
    </View>
  );
}
