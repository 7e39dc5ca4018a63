import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../components';
import type {Item} from '../../domain/records';
import {useCurrentMember, usePersonName} from '../../hooks';

/** An item of the kit that this pickup or return leaves where it is, with the reason. */
export function UnlistedItemRow({item}: {item: Item}) {
  const {t} = useTranslation();
  const holderName = usePersonName(item.holderId);
  const isMine = item.holderId === useCurrentMember().id;
  const holder = isMine
    ? t('kits.heldByYou')
    : t('kits.heldBy', {name: holderName});
  return (
    <ItemRow
      item={item}
      subtitle={[item.assetTag, holderName ? holder : item.location]}
    />
  );
}
