import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormField,
  getFieldError,
  HeaderButton,
  MissingRecordScreen,
  Screen,
} from '../../components';
import {useDeleteRecord, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteChecklistTemplate} from '../../sync/operations/checklists.operations';
import {StepsEditor} from './StepsEditor';
import {type TemplateFormOptions, useTemplateForm} from './useTemplateForm';

export function TemplateEditScreen({
  route,
}: ScreenProps<RouteName.ChecklistTemplateEdit>) {
  const {t} = useTranslation();
  const {templateId, operationId} = route.params ?? {};
  const template = useRecord('checklistTemplates', templateId);
  if (templateId && !template) {
    return <MissingRecordScreen title={t('checklists.editTemplate')} />;
  }
  return <TemplateEditor template={template} operationId={operationId} />;
}

function TemplateEditor({template, operationId}: TemplateFormOptions) {
  const {t} = useTranslation();
  const deleteRecord = useDeleteRecord();
  const {form, leave} = useTemplateForm({template, operationId});

  const confirmDeletion = async (templateId: string) => {
    const isDeleted = await deleteRecord(
      deleteChecklistTemplate({templateId}),
      {
        title: t('checklists.deleteTemplate.title'),
        message: t('checklists.deleteTemplate.message'),
      },
    );
    if (isDeleted) {
      leave();
    }
  };

  return (
    <Screen
      title={t(template ? 'checklists.editTemplate' : 'checklists.newTemplate')}
      actions={
        template && (
          <HeaderButton
            icon={Trash}
            label={t('checklists.deleteTemplate.action')}
            onPress={() => confirmDeletion(template.id)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <Card>
        <FormField
          form={form}
          name="name"
          label={t('checklists.name')}
          placeholder={t('checklists.namePlaceholder')}
          hint={template && t('checklists.editHint')}
          autoFocus={!template}
        />
      </Card>
      <StepsEditor
        steps={form.values.steps}
        error={getFieldError(form, 'steps')}
        onChange={steps => form.setFieldValue('steps', steps)}
      />
    </Screen>
  );
}
