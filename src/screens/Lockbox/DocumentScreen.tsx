import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, HeaderButton, LabelledValue, Screen} from '../../components';
import {buildShareUrl} from '../../domain/lockboxEncryption';
import {useDevice, usePersonName, useSession} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {createShareLink} from '../../services/lockbox.api';
import {spacing} from '../../theme';
import {formatDate, formatShortDate} from '../../utils/dates';
import {formatFileSize, getDocumentIcon} from './documentDisplay';
import {IconHeaderCard} from './IconHeaderCard';
import {DocumentGate, type UnlockedDocument} from './LockboxGate';
import {OfflineNotice} from './OfflineNotice';
import {ShareLinksSection} from './ShareLinksSection';
import {useLockboxAction} from './useLockboxAction';

export function DocumentScreen({route}: ScreenProps<RouteName.LockboxDoc>) {
  return (
    <DocumentGate docId={route.params.docId}>
      {document => <DocumentDetails {...document} />}
    </DocumentGate>
  );
}

function DocumentDetails({doc, workspaceKey}: UnlockedDocument) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api} = useSession();
  const {cryptography, shareSheet} = useDevice();
  const uploaderName = usePersonName(doc.uploadedBy);

  const {runAction: shareLink, isRunning: isSharing} = useLockboxAction(
    async () => {
      const link = await createShareLink(api, doc.id);
      const url = await buildShareUrl(
        cryptography,
        workspaceKey.bytes,
        doc.wrappedKey,
        link.url,
      );
      const message = t('lockbox.links.message', {
        title: doc.title,
        date: formatDate(link.expiresAt),
      });
      await shareSheet.shareText(`${message}\n${url}`, doc.title);
    },
  );

  return (
    <Screen
      title={t(`lockbox.kinds.${doc.kind}`)}
      hasGradient
      actions={
        <HeaderButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate(RouteName.LockboxDocEdit, {docId: doc.id})
          }
        />
      }
      footer={
        <Button
          icon={Link}
          label={t('lockbox.links.create')}
          isLoading={isSharing}
          onPress={shareLink}
        />
      }>
      <IconHeaderCard
        icon={getDocumentIcon(doc)}
        title={doc.title}
        hint={doc.fileName}>
        <View style={styles.values}>
          <LabelledValue
            label={t('lockbox.fields.size')}
            value={formatFileSize(t, doc.byteCount)}
          />
          <LabelledValue
            label={t('lockbox.fields.added')}
            value={formatShortDate(doc.createdAt)}
          />
          <LabelledValue
            label={t('lockbox.fields.addedBy')}
            value={uploaderName}
          />
        </View>
        <Button
          variant="secondary"
          isCompact
          icon={Eye}
          label={t('lockbox.viewer.open')}
          onPress={() =>
            navigation.navigate(RouteName.LockboxViewer, {docId: doc.id})
          }
        />
      </IconHeaderCard>
      <OfflineNotice />
      <ShareLinksSection docId={doc.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  values: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
