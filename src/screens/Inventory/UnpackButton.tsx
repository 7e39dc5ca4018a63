import {useTranslation} from 'react-i18next';
import {RemoveButton, showToast} from '../../components';
import type {Item} from '../../domain/records';
import {useEnqueue} from '../../hooks';
import {unpackItems} from '../../sync/operations/itemCommands.operations';

export function UnpackButton({item: {id, name, parentCaseId}}: {item: Item}) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const unpackItem = async () => {
    if (
      parentCaseId &&
      (await enqueue(unpackItems({caseId: parentCaseId, itemIds: [id]})))
    ) {
      showToast(t('inventory.case.unpacked', {name}));
    }
  };
  return (
    <RemoveButton
      label={t('inventory.case.unpack', {name})}
      onPress={unpackItem}
    />
  );
}
