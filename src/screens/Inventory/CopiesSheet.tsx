import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button, FormField, Sheet, showToast} from '../../components';
import {MAX_ASSET_TAG_LENGTH, normalizeCode} from '../../domain/codes';
import {generateCopyTags, MAX_COPY_COUNT} from '../../domain/copies';
import {itemsByCodeKey} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useCollection, useEnqueue} from '../../hooks';
import {createItemCopies} from '../../sync/operations/items.operations';
import {generateId} from '../../utils/ids';

export function CopiesSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const items = useCollection('items');
  const enqueue = useEnqueue();

  const buildTags = (countText: string): string[] => {
    const count = Number(countText);
    const isTagUsed = (tag: string) =>
      itemsByCodeKey.find(items, normalizeCode(tag)).length > 0;
    return Number.isInteger(count) && count <= MAX_COPY_COUNT
      ? generateCopyTags(item.assetTag, count, isTagUsed)
      : [];
  };

  const form = useFormik({
    initialValues: {count: '1'},
    validate({count}) {
      const lastTag = buildTags(count).at(-1);
      if (!lastTag) {
        return {
          count: t('inventory.copies.invalidCount', {max: MAX_COPY_COUNT}),
        };
      }
      return lastTag.length > MAX_ASSET_TAG_LENGTH
        ? {count: t('inventory.copies.tagTooLong')}
        : {};
    },
    async onSubmit({count}) {
      const copies = buildTags(count).map(assetTag => ({
        id: generateId(),
        assetTag,
      }));
      if (await enqueue(createItemCopies({itemId: item.id, copies}))) {
        onClose();
        showToast(t('inventory.copies.added', {count: copies.length}));
      }
    },
  });
  const tags = buildTags(form.values.count);

  return (
    <Sheet title={t('inventory.copies.action')} onClose={onClose}>
      <FormField
        form={form}
        name="count"
        label={t('inventory.copies.count')}
        hint={
          tags[0] &&
          t('inventory.copies.tags', {
            count: tags.length,
            first: tags[0],
            last: tags.at(-1),
          })
        }
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button
        label={t('inventory.copies.action')}
        isDisabled={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
