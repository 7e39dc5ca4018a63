import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
  useConfirm,
} from '../../components';
import type {Item} from '../../domain/records';
import {useEnqueue, useIsAdmin, useRecord} from '../../hooks';
import {restoreItem, retireItem} from '../../sync/operations/items.operations';
import {sizes} from '../../theme';
import {CopiesSheet} from './CopiesSheet';

interface ItemManagementProps {
  item: Item;
  onDelete: () => void;
}

/** The commands that take effect at once, without the editor's Save. */
export function ItemManagement({item, onDelete}: ItemManagementProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const enqueue = useEnqueue();
  const isAdmin = useIsAdmin();
  const checkout = useRecord('checkouts', item.checkoutId);
  const [isAddingCopies, setIsAddingCopies] = useState(false);
  const isOut = item.status === 'checked_out';
  const isMissing = !!checkout?.missingItemIds.includes(item.id);
  const canRetire = !isOut || (isMissing && isAdmin);
  const retireRefusal = t(
    isMissing
      ? 'inventory.retire.adminOnly'
      : 'inventory.errors.item_checked_out',
  );

  const confirmRetirement = async () => {
    const isConfirmed = await confirm({
      title: t('inventory.retire.title', {name: item.name}),
      message: t(
        isMissing
          ? 'inventory.retire.missingMessage'
          : 'inventory.retire.message',
      ),
      confirmLabel: t('inventory.retire.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await enqueue(retireItem({itemId: item.id}));
    }
  };

  return (
    <>
      <SectionHeader title={t('inventory.manageSection')} />
      <RowCard>
        <ListRow
          title={t('inventory.copies.action')}
          subtitle={t('inventory.copies.hint')}
          leading={<IconTile icon={CopyPlus} size={sizes.smallThumbnail} />}
          onPress={() => setIsAddingCopies(true)}
        />
        {item.status === 'retired' ? (
          <ListRow
            title={t('inventory.restore.action')}
            subtitle={t('inventory.restore.hint')}
            leading={
              <IconTile icon={ArchiveRestore} size={sizes.smallThumbnail} />
            }
            onPress={() => enqueue(restoreItem({itemId: item.id}))}
          />
        ) : (
          <ListRow
            title={t('inventory.retire.action')}
            subtitle={canRetire ? t('inventory.retire.hint') : retireRefusal}
            leading={
              <IconTile
                icon={Archive}
                size={sizes.smallThumbnail}
                tone={canRetire ? 'warning' : 'neutral'}
              />
            }
            onPress={canRetire ? confirmRetirement : undefined}
          />
        )}
        <ListRow
          title={t('inventory.delete.action')}
          subtitle={t(
            isOut
              ? 'inventory.errors.item_checked_out'
              : 'inventory.delete.hint',
          )}
          leading={
            <IconTile
              icon={Trash}
              size={sizes.smallThumbnail}
              tone={isOut ? 'neutral' : 'danger'}
            />
          }
          onPress={isOut ? undefined : onDelete}
        />
      </RowCard>
      {isAddingCopies && (
        <CopiesSheet item={item} onClose={() => setIsAddingCopies(false)} />
      )}
    </>
  );
}
