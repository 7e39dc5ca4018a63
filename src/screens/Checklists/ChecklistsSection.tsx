import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, RowCard, SectionHeader, Text} from '../../components';
import {type ChecklistTarget, runsByTarget} from '../../domain/checklists';
import {sortOldestFirst} from '../../domain/chronology';
import {useDataSelector} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {RunRow} from './RunRow';

/** The checklists of a shoot or a checkout. */
export function ChecklistsSection({targetType, targetId}: ChecklistTarget) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runs = useDataSelector(data =>
    runsByTarget.find(data.checklistRuns, targetId),
  );
  return (
    <>
      <SectionHeader
        title={t('navigation.sections.Checklists')}
        action={{
          label: t('common.add'),
          onPress: () =>
            navigation.navigate(RouteName.ChecklistStart, {
              targetType,
              targetId,
            }),
        }}
      />
      {runs.length === 0 ? (
        <Card>
          <Text isMuted>{t('checklists.empty.section')}</Text>
        </Card>
      ) : (
        <RowCard>
          {sortOldestFirst(runs).map(run => (
            <RunRow key={run.id} run={run} />
          ))}
        </RowCard>
      )}
    </>
  );
}
