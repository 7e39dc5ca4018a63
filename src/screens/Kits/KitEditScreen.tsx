import Briefcase from 'lucide-react-native/icons/briefcase';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  FieldError,
  FormField,
  getFieldError,
  IconTile,
  ItemPickerSheet,
  ItemRow,
  ListRow,
  ListScreen,
  MissingRecordScreen,
  OutdatedNotice,
  RemoveButton,
  RowCard,
  SaveFooter,
} from '../../components';
import {toggleId} from '../../domain/idLists';
import {expandCases} from '../../domain/kits';
import {useCollection, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {buildSection} from '../../utils/listSections';
import {KitItemScanner} from './KitItemScanner';
import {KitShootsSection} from './KitShootsSection';
import {type KitFormOptions, useKitForm} from './useKitForm';

export function KitEditScreen({route}: ScreenProps<RouteName.KitEdit>) {
  const {t} = useTranslation();
  const {kitId, ...options} = route.params ?? {};
  const kit = useRecord('kits', kitId);
  if (kitId && !kit) {
    return <MissingRecordScreen title={t('kits.kit')} />;
  }
  return <KitEditor kit={kit} {...options} />;
}

function KitEditor(options: KitFormOptions) {
  const {t} = useTranslation();
  const {kit} = options;
  const items = useCollection('items');
  const {form, isOutdated, reloadForm, saveAndLeave, confirmDeletion} =
    useKitForm(options);
  const [itemSource, setItemSource] = useState<'search' | 'scan' | null>(null);
  const {itemIds} = form.values;
  const itemsError = getFieldError(form, 'itemIds');
  const toggleItem = (itemId: string) =>
    form.setValues(values => ({
      ...values,
      itemIds: toggleId(values.itemIds, itemId),
    }));

  if (itemSource === 'scan') {
    return (
      <KitItemScanner
        itemIds={itemIds}
        onAdd={toggleItem}
        onClose={() => setItemSource(null)}
      />
    );
  }
  return (
    <>
      <ListScreen
        title={t(kit ? 'kits.kit' : 'kits.newKit')}
        listHeader={
          <>
            {isOutdated && <OutdatedNotice onReload={reloadForm} />}
            <Card>
              <FormField
                form={form}
                name="name"
                label={t('kits.name')}
                placeholder={t('kits.nameExample')}
              />
              <ButtonRow>
                <Button
                  isCompact
                  variant="secondary"
                  icon={Search}
                  label={t('kits.searchGear')}
                  onPress={() => setItemSource('search')}
                />
                <Button
                  isCompact
                  variant="secondary"
                  icon={ScanLine}
                  label={t('kits.scanGear')}
                  onPress={() => setItemSource('scan')}
                />
              </ButtonRow>
              {!!itemsError && <FieldError message={itemsError} />}
            </Card>
          </>
        }
        rows={buildSection(
          t('common.itemCount', {count: expandCases(items, itemIds).length}),
          items.getMany(itemIds),
        )}
        renderRow={item => (
          <ItemRow
            item={item}
            subtitle={
              item.status === 'available'
                ? undefined
                : [item.assetTag, t(`common.itemStatus.${item.status}`)]
            }
            trailing={null}
            action={
              <RemoveButton
                label={t('kits.removeItem', {name: item.name})}
                onPress={() => toggleItem(item.id)}
              />
            }
          />
        )}
        emptyState={
          <RowCard>
            <ListRow
              title={t('kits.progress.empty')}
              subtitle={t('kits.caseHint')}
              leading={<IconTile icon={Briefcase} />}
            />
          </RowCard>
        }
        listFooter={
          kit && (
            <>
              <KitShootsSection kitId={kit.id} />
              <Button
                variant="danger"
                icon={Trash2}
                label={t('kits.delete.action')}
                onPress={confirmDeletion}
              />
            </>
          )
        }
        footer={<SaveFooter form={form} onSave={saveAndLeave} />}
      />
      {itemSource === 'search' && (
        <ItemPickerSheet
          title={t('kits.searchGear')}
          selectedIds={itemIds}
          onSelect={item => toggleItem(item.id)}
          onClose={() => setItemSource(null)}
        />
      )}
    </>
  );
}
