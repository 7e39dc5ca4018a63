import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CheckMark,
  EmptyState,
  IconTile,
  ListRow,
  ListScreen,
  RowCard,
  SectionHeader,
} from '../../components';
import type {ChecklistTemplate} from '../../domain/checklists';
import {useEnqueue, useRecordCreation} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {startChecklistRun} from '../../sync/operations/checklists.operations';
import {generateId} from '../../utils/ids';
import {TargetPickerRow} from './TargetPickerRow';
import {useTemplates} from './useTemplates';

export function ChecklistStartScreen({
  navigation,
  route,
}: ScreenProps<RouteName.ChecklistStart>) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const templates = useTemplates();
  // A link without a target gives an empty object.
  const [target, setTarget] = useState(
    route.params?.targetId ? route.params : undefined,
  );
  const [templateId, setTemplateId] = useState<string>();
  const [isTargetMissing, setIsTargetMissing] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const template = templates.find(({id}) => id === templateId) ?? templates[0];

  const startRun = async ({id, name, steps}: ChecklistTemplate) => {
    if (!target) {
      setIsTargetMissing(true);
      return;
    }
    setIsStarting(true);
    const runId = generateId();
    const run = {id: runId, templateId: id, snapshot: {name, steps}, ...target};
    if (await enqueue(startChecklistRun(run))) {
      navigation.replace(RouteName.ChecklistRun, {runId});
    } else {
      setIsStarting(false);
    }
  };
  const openTemplateEditor = useRecordCreation(
    'checklistTemplates',
    setTemplateId,
  );
  const newTemplateAction = {
    label: t('checklists.newTemplate'),
    onPress: openTemplateEditor,
  };

  return (
    <ListScreen
      title={t('checklists.start')}
      footer={
        template && (
          <Button
            label={t('checklists.start')}
            isDisabled={isStarting}
            onPress={() => startRun(template)}
          />
        )
      }
      listHeader={
        template && (
          <>
            <RowCard>
              <TargetPickerRow
                target={target}
                error={
                  isTargetMissing && !target && t('checklists.targetRequired')
                }
                onChange={setTarget}
              />
            </RowCard>
            <SectionHeader
              title={t('checklists.template')}
              action={newTemplateAction}
            />
          </>
        )
      }
      rows={templates}
      renderRow={({id, name, steps}) => (
        <ListRow
          title={name}
          subtitle={t('checklists.stepCount', {count: steps.length})}
          leading={<IconTile icon={ListChecks} />}
          isSelected={id === template?.id}
          trailing={<CheckMark isChecked={id === template?.id} />}
          onPress={() => setTemplateId(id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title={t('checklists.empty.templates.title')}
          hint={t('checklists.empty.templates.hint')}
          action={newTemplateAction}
        />
      }
    />
  );
}
