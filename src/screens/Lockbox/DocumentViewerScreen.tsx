import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  ErrorState,
  HeaderButton,
  IconTile,
  ProgressBar,
  Screen,
  ScreenFrame,
  showErrorToast,
  Text,
  useContentPadding,
} from '../../components';
import type {LocalFile} from '../../device/files';
import {getFileFormat} from '../../domain/lockbox';
import {useDevice} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {DocumentGate, type UnlockedDocument} from './LockboxGate';
import {useDecryptedFile} from './useDecryptedFile';
import {ZoomableImage} from './ZoomableImage';

export function DocumentViewerScreen({
  route,
}: ScreenProps<RouteName.LockboxViewer>) {
  return (
    <DocumentGate docId={route.params.docId}>
      {document => <DocumentViewer key={document.doc.id} {...document} />}
    </DocumentGate>
  );
}

function DocumentViewer(document: UnlockedDocument) {
  const {t} = useTranslation();
  const {file, progress, error, retry} = useDecryptedFile(document);
  const {title} = document.doc;

  if (file) {
    return <FilePreview title={title} file={file} />;
  }
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <View style={styles.loading}>
          <IconTile icon={Lock} size={88} />
          <Text variant="label">{t('lockbox.viewer.loading')}</Text>
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('common.loading')} />
          </View>
        </View>
      )}
    </Screen>
  );
}

function FilePreview({title, file}: {title: string; file: LocalFile}) {
  const {t} = useTranslation();
  const {PdfView, shareSheet} = useDevice();
  const padding = useContentPadding(false);
  const [format, setFormat] = useState(getFileFormat(file.mimeType));
  const hidePreview = () => setFormat('other');
  const shareAction = {
    icon: Share,
    label: t('lockbox.viewer.openElsewhere'),
    onPress: () => shareSheet.shareFile(file).catch(showErrorToast),
  };

  if (format === 'other') {
    return (
      <Screen title={title}>
        <EmptyState
          icon={FileText}
          title={t('lockbox.viewer.noPreview')}
          hint={t('lockbox.viewer.noPreviewHint')}
          action={shareAction}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={title} actions={<HeaderButton {...shareAction} />}>
      <View style={[styles.preview, padding]}>
        {format === 'pdf' ? (
          <PdfView uri={file.uri} onError={hidePreview} />
        ) : (
          <ZoomableImage uri={file.uri} label={title} onError={hidePreview} />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  progress: {width: '60%'},
  preview: {flex: 1},
});
