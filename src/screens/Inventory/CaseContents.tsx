import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ListRow, Rows} from '../../components';
import {RouteName} from '../../navigation/routeNames';
import {CaseContentRow} from './CaseContentRow';
import {useCaseContents} from './useCaseContents';

interface CaseContentsProps {
  caseId: string;
  /** Any further items are behind a button that opens the full list. */
  maxRowCount?: number;
}

/** Rows for everything inside a case, each with its status. */
export function CaseContents({caseId, maxRowCount = 24}: CaseContentsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const contents = useCaseContents(caseId);
  if (contents.length === 0) {
    return (
      <ListRow
        title={t('inventory.case.empty.title')}
        subtitle={t('inventory.case.empty.hint')}
      />
    );
  }
  return (
    <View>
      <Rows>
        {contents.slice(0, maxRowCount).map(item => (
          <CaseContentRow key={item.id} caseId={caseId} item={item} />
        ))}
        {contents.length > maxRowCount && (
          <Button
            variant="plain"
            label={t('inventory.case.seeAll', {count: contents.length})}
            onPress={() =>
              navigation.navigate(RouteName.CaseContents, {caseId})
            }
          />
        )}
      </Rows>
    </View>
  );
}
