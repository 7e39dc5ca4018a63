import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HeaderButton,
  IconTile,
  ListRow,
  ListScreen,
  PendingPill,
  SegmentedControl,
  SyncPill,
} from '../../components';
import {
  type ChecklistRun,
  type ChecklistTemplate,
  isRunComplete,
} from '../../domain/checklists';
import {sortOldestFirst} from '../../domain/chronology';
import {useCollection, useIsPending} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {flattenSections} from '../../utils/listSections';
import {RunRow} from './RunRow';
import {useTemplates} from './useTemplates';

const VIEWS = ['runs', 'templates'] as const;

export function ChecklistsScreen({
  navigation,
}: ScreenProps<RouteName.Checklists>) {
  const {t} = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('runs');
  const templates = useTemplates();
  const runRows = useRunRows();

  const createAction =
    view === 'runs'
      ? {
          label: t('checklists.start'),
          onPress: () => navigation.navigate(RouteName.ChecklistStart),
        }
      : {
          label: t('checklists.newTemplate'),
          onPress: () => navigation.navigate(RouteName.ChecklistTemplateEdit),
        };

  return (
    <ListScreen<ChecklistRun | ChecklistTemplate>
      title={t('navigation.sections.Checklists')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton icon={Plus} {...createAction} />
        </>
      }
      accessory={
        <SegmentedControl
          isOnDark
          options={VIEWS.map(value => ({
            value,
            label: t(`checklists.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      rows={view === 'runs' ? runRows : templates}
      renderRow={row =>
        'checked' in row ? (
          <RunRow hasTarget run={row} />
        ) : (
          <TemplateRow template={row} />
        )
      }
      emptyState={
        <EmptyState
          icon={ListChecks}
          title={t(`checklists.empty.${view}.title`)}
          hint={t(`checklists.empty.${view}.hint`)}
          action={createAction}
        />
      }
    />
  );
}

function useRunRows(): (ChecklistRun | string)[] {
  const {t} = useTranslation();
  const runs = useCollection('checklistRuns');
  return useMemo(() => {
    const newestFirst = sortOldestFirst(runs.getAll()).reverse();
    return flattenSections([
      {
        title: t('checklists.inProgress'),
        rows: newestFirst.filter(run => !isRunComplete(run)),
      },
      {
        title: t('checklists.completed'),
        rows: newestFirst.filter(isRunComplete),
      },
    ]);
  }, [runs, t]);
}

function TemplateRow({template}: {template: ChecklistTemplate}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPending = useIsPending(template.id);
  return (
    <ListRow
      title={template.name}
      subtitle={t('checklists.stepCount', {count: template.steps.length})}
      leading={<IconTile icon={ListChecks} />}
      trailing={isPending && <PendingPill />}
      onPress={() =>
        navigation.navigate(RouteName.ChecklistTemplateEdit, {
          templateId: template.id,
        })
      }
    />
  );
}
