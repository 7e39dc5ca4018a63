import CloudOff from 'lucide-react-native/icons/cloud-off';
import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  HeaderTextButton,
  ItemRow,
  ListScreen,
  Notice,
  RemoveButton,
} from '../../components';
import {getDefaultLayout, MAX_LABEL_COUNT} from '../../domain/labels';
import {
  useCollection,
  useIsOffline,
  useShareDocument,
  useWorkspace,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {fetchLabelsPdf} from '../../services/documents.api';
import {AddItemsButtons} from './AddItemsButtons';
import {type Paper, PaperCard} from './PaperCard';

export function LabelsScreen({route}: ScreenProps<RouteName.Labels>) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const {currency} = useWorkspace();
  const isOffline = useIsOffline();
  const {shareDocument, loadingFormat} = useShareDocument();
  // A deep link passes its parameters as strings.
  const [selectedIds, setSelectedIds] = useState(
    [route.params?.itemIds ?? []].flat(),
  );
  const [paper, setPaper] = useState<Paper>({
    layout: getDefaultLayout(currency),
    skipCount: 0,
  });

  const selectedItems = items.getMany(selectedIds);
  const itemIds = selectedItems.map(({id}) => id);
  const count = itemIds.length;
  const isOverLimit = count > MAX_LABEL_COUNT;

  return (
    <ListScreen
      title={t('labels.title')}
      actions={
        count > 0 && (
          <HeaderTextButton
            label={t('labels.clear')}
            onPress={() => setSelectedIds([])}
          />
        )
      }
      listHeader={
        <>
          {isOffline && (
            <Notice tone="neutral" icon={CloudOff} text={t('labels.offline')} />
          )}
          {isOverLimit && (
            <Notice
              tone="warning"
              text={t('labels.tooMany', {limit: MAX_LABEL_COUNT})}
            />
          )}
          {count > 0 && (
            <PaperCard paper={paper} labelCount={count} onChange={setPaper} />
          )}
          <AddItemsButtons selectedIds={itemIds} onChange={setSelectedIds} />
        </>
      }
      rows={selectedItems}
      renderRow={item => (
        <ItemRow
          item={item}
          trailing={null}
          onPress={null}
          action={
            <RemoveButton
              label={t('labels.remove', {name: item.name})}
              onPress={() =>
                setSelectedIds(itemIds.filter(id => id !== item.id))
              }
            />
          }
        />
      )}
      emptyState={null}
      footer={
        count > 0 && (
          <Button
            icon={Printer}
            label={t('labels.share', {count})}
            isDisabled={isOffline || isOverLimit}
            isLoading={!!loadingFormat}
            onPress={() =>
              shareDocument(t('labels.title'), 'pdf', api =>
                fetchLabelsPdf(api, {itemIds, ...paper}),
              )
            }
          />
        )
      }
    />
  );
}
