import {StackActions, useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../components';
import {useIsNarrow, usePersonName, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';

interface CaseContentRowProps extends ComponentProps<typeof ItemRow> {
  caseId: string;
}

/** An item inside the case `caseId`. One that is in an inner case names that case. */
export function CaseContentRow({
  caseId,
  item,
  ...rowProps
}: CaseContentRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const holderName = usePersonName(item.holderId);
  const innerCase = useRecord(
    'items',
    item.parentCaseId === caseId ? null : item.parentCaseId,
  );
  // A pill and an action together would leave a narrow row no room for the name.
  const isStatusInline = useIsNarrow() && !!rowProps.action;
  return (
    <ItemRow
      item={item}
      subtitle={[
        item.assetTag,
        isStatusInline && t(`common.itemStatus.${item.status}`),
        innerCase && t('inventory.case.inside', {name: innerCase.name}),
        holderName,
      ]}
      trailing={isStatusInline ? null : undefined}
      // On the case's own screen, `navigate` would replace the case instead of covering it.
      onPress={() =>
        navigation.dispatch(
          StackActions.push(RouteName.ItemDetail, {itemId: item.id}),
        )
      }
      {...rowProps}
    />
  );
}
