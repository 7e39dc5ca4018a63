import {useNavigation} from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListRow,
  RemoveButton,
  RowCard,
  SectionHeader,
  useConfirm,
} from '../../components';
import type {Item} from '../../domain/records';
import {useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {OperationRequest} from '../../sync/operations/defineOperation';
import {
  removeItemCode,
  unlinkNfcTag,
} from '../../sync/operations/itemCommands.operations';
import {sizes} from '../../theme';

/** Everything that identifies the item in a scan. */
export function ItemCodesSection({item}: {item: Item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const enqueue = useEnqueue();

  const confirmRemoval = async (
    title: string,
    message: string,
    request: OperationRequest,
  ) => {
    if (
      await confirm({
        title,
        message,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      })
    ) {
      await enqueue(request);
    }
  };
  const removeCode = (code: string) =>
    confirmRemoval(
      t('inventory.codes.removeTitle'),
      t('inventory.codes.removeMessage', {code}),
      removeItemCode({itemId: item.id, code}),
    );
  const unlinkSticker = () =>
    confirmRemoval(
      t('inventory.codes.unlinkTitle'),
      t('inventory.codes.unlinkMessage'),
      unlinkNfcTag({itemId: item.id}),
    );

  return (
    <>
      <SectionHeader
        title={t('inventory.codes.title')}
        action={{
          label: t('inventory.codes.printLabel'),
          onPress: () =>
            navigation.navigate(RouteName.Labels, {itemIds: [item.id]}),
        }}
      />
      <RowCard>
        <ListRow
          title={t('common.assetTag')}
          subtitle={item.assetTag}
          leading={<IconTile icon={QrCode} size={sizes.smallThumbnail} />}
        />
        {!!item.nfcUid && (
          <ListRow
            title={t('inventory.codes.nfcSticker')}
            subtitle={item.nfcUid}
            leading={<IconTile icon={Nfc} size={sizes.smallThumbnail} />}
            action={
              <RemoveButton
                label={t('inventory.codes.remove', {
                  code: t('inventory.codes.nfcSticker'),
                })}
                onPress={unlinkSticker}
              />
            }
          />
        )}
        {item.codes.map(code => (
          <ListRow
            key={code}
            title={t('inventory.codes.linkedCode')}
            subtitle={code}
            leading={<IconTile icon={Barcode} size={sizes.smallThumbnail} />}
            action={
              <RemoveButton
                label={t('inventory.codes.remove', {code})}
                onPress={() => removeCode(code)}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}
