import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FieldError,
  IconTile,
  ProgressBar,
  Screen,
  Text,
  Touchable,
} from '../../components';
import type {WorkspaceKey} from '../../domain/lockbox';
import {createStyles, radii, spacing} from '../../theme';
import {formatFileSize, getDocumentIcon} from './documentDisplay';
import {DocumentFields} from './DocumentFields';
import {LockboxGate} from './LockboxGate';
import {OfflineNotice} from './OfflineNotice';
import {useDocumentUpload} from './useDocumentUpload';

export function DocumentUploadScreen() {
  return (
    <LockboxGate>
      {workspaceKey => <DocumentUpload workspaceKey={workspaceKey} />}
    </LockboxGate>
  );
}

function DocumentUpload({workspaceKey}: {workspaceKey: WorkspaceKey}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {form, file, fileError, progress, pickFile, cancelUpload} =
    useDocumentUpload(workspaceKey);

  const footer =
    form.isSubmitting && file ? (
      <>
        <Text variant="label" align="center">
          {t('lockbox.upload.progress', {percent: Math.round(progress * 100)})}
        </Text>
        <ProgressBar progress={progress} label={t('lockbox.upload.title')} />
        <Button
          variant="plain"
          label={t('common.cancel')}
          onPress={cancelUpload}
        />
      </>
    ) : (
      <Button
        icon={Lock}
        label={t('lockbox.upload.submit')}
        onPress={form.submitForm}
      />
    );

  return (
    <Screen title={t('lockbox.upload.title')} footer={footer}>
      <OfflineNotice />
      <Card>
        <Touchable
          style={styles.picker}
          disabled={form.isSubmitting}
          onPress={pickFile}>
          <IconTile
            icon={
              file
                ? getDocumentIcon({
                    kind: form.values.kind,
                    mimeType: file.mimeType,
                  })
                : FileUp
            }
            size={64}
          />
          <Text variant="row" align="center" style={styles.fileName}>
            {file?.name ?? t('lockbox.upload.choose')}
          </Text>
          <Text variant="caption" isMuted align="center">
            {file
              ? t('lockbox.upload.change', {
                  size: formatFileSize(t, file.byteCount),
                })
              : t('lockbox.upload.chooseHint')}
          </Text>
        </Touchable>
        {!!fileError && <FieldError message={fileError} />}
      </Card>
      <DocumentFields form={form} />
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  picker: {
    padding: spacing.xl,
    alignItems: 'center',
    borderRadius: radii.notice,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  fileName: {marginTop: spacing.md, alignSelf: 'stretch'},
}));
