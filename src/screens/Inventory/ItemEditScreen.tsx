import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {
  MissingRecordScreen,
  Notice,
  OutdatedNotice,
  SaveFooter,
  Screen,
} from '../../components';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {PhotoField} from '../Photos/PhotoField';
import {ItemCaseFields} from './ItemCaseFields';
import {ItemIdentityFields, ItemValueFields} from './ItemFields';
import {ItemManagement} from './ItemManagement';
import {type ItemFormOptions, useItemForm} from './useItemForm';

export function ItemEditScreen({route}: ScreenProps<RouteName.ItemEdit>) {
  const {t} = useTranslation();
  const {itemId, ...options} = route.params ?? {};
  const item = useRecord('items', itemId);
  if (itemId && !item) {
    return <MissingRecordScreen title={t('inventory.editItem')} />;
  }
  return <ItemEditor item={item} {...options} />;
}

function ItemEditor(props: ItemFormOptions) {
  const {t} = useTranslation();
  const {
    form,
    itemId,
    photo,
    extraCodes,
    isOutdated,
    reloadForm,
    saveItem,
    confirmDeletion,
  } = useItemForm(props);

  return (
    <Screen
      title={t(props.item ? 'inventory.editItem' : 'inventory.newItem')}
      footer={<SaveFooter form={form} onSave={saveItem} />}>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      {extraCodes.map(code => (
        <Notice
          key={code}
          tone="info"
          icon={ScanLine}
          text={t('inventory.codes.willLinkCode', {code})}
        />
      ))}
      {!!props.nfcUid && (
        <Notice
          tone="info"
          icon={Nfc}
          text={t('inventory.codes.willLinkSticker')}
        />
      )}
      <PhotoField draft={photo} />
      <ItemIdentityFields form={form} />
      <ItemCaseFields form={form} itemId={itemId} />
      <ItemValueFields form={form} />
      {props.item && (
        <ItemManagement item={props.item} onDelete={confirmDeletion} />
      )}
    </Screen>
  );
}
