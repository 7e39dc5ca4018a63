import {StackActions, useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Button, Screen, showErrorToast, showToast} from '../../components';
import type {LockboxDoc} from '../../domain/lockbox';
import {useDiscardGuard, useSession} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteLockboxDoc, updateLockboxDoc} from '../../services/lockbox.api';
import {pickChanges} from '../../utils/forms';
import {
  buildDocumentSchema,
  DocumentFields,
  type DocumentValues,
} from './DocumentFields';
import {DocumentGate} from './LockboxGate';
import {OfflineNotice} from './OfflineNotice';
import {useLockboxAction} from './useLockboxAction';

export function DocumentEditScreen({
  route,
}: ScreenProps<RouteName.LockboxDocEdit>) {
  return (
    <DocumentGate docId={route.params.docId}>
      {({doc}) => <DocumentEditor doc={doc} />}
    </DocumentGate>
  );
}

function DocumentEditor({doc}: {doc: LockboxDoc}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, engine} = useSession();

  const form = useFormik<DocumentValues>({
    initialValues: {title: doc.title, kind: doc.kind},
    validationSchema: buildDocumentSchema(t),
    onSubmit: values => saveDocument(values).catch(showErrorToast),
  });
  const leave = useDiscardGuard(form.dirty);

  async function saveDocument(values: DocumentValues): Promise<void> {
    await updateLockboxDoc(
      api,
      doc.id,
      pickChanges(form.initialValues, values),
    );
    await engine.pull();
    leave();
  }

  const {runAction: deleteDocument, isRunning: isDeleting} = useLockboxAction(
    async () => {
      await deleteLockboxDoc(api, doc.id);
      showToast(t('lockbox.delete.done'));
      leave(() => navigation.dispatch(StackActions.popTo(RouteName.Lockbox)));
    },
    {
      title: t('lockbox.delete.title', {title: doc.title}),
      message: t('lockbox.delete.message'),
      confirmLabel: t('common.delete'),
    },
  );

  return (
    <Screen
      title={t('lockbox.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <OfflineNotice />
      <DocumentFields form={form} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('lockbox.delete.button')}
        isLoading={isDeleting}
        onPress={deleteDocument}
      />
    </Screen>
  );
}
