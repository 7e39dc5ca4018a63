import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormField,
  getFieldError,
  MissingRecordScreen,
  OutdatedNotice,
  SaveFooter,
  Screen,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {StepsEditor} from './StepsEditor';
import {type TemplateFormOptions, useTemplateForm} from './useTemplateForm';

export function TemplateEditScreen({
  route,
}: ScreenProps<RouteName.ChecklistTemplateEdit>) {
  const {t} = useTranslation();
  const {templateId, ...options} = route.params ?? {};
  const template = useRecord('checklistTemplates', templateId);
  if (templateId && !template) {
    return <MissingRecordScreen title={t('checklists.editTemplate')} />;
  }
  return <TemplateEditor template={template} {...options} />;
}

function TemplateEditor(options: TemplateFormOptions) {
  const {t} = useTranslation();
  const {template} = options;
  const {form, isOutdated, reloadForm, saveAndLeave, confirmDeletion} =
    useTemplateForm(options);

  return (
    <Screen
      title={t(template ? 'checklists.editTemplate' : 'checklists.newTemplate')}
      footer={<SaveFooter form={form} onSave={saveAndLeave} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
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
      {template && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('checklists.deleteTemplate.action')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
