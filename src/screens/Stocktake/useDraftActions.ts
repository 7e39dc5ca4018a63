import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components';
import type {ItemIdsByOutcome} from '../../domain/stocktakes';
import {useAppDispatch, useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {createStocktake} from '../../sync/operations/stocktakes.operations';
import {stocktakeActions, type StocktakeDraft} from './stocktake.slice';

export function useDraftActions(
  {id, name, caseId, countedIds}: StocktakeDraft,
  groups: ItemIdsByOutcome,
  navigation: ScreenProps<RouteName.StocktakeCount>['navigation'],
) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const enqueue = useEnqueue();
  const dispatch = useAppDispatch();
  const [isFinishing, setIsFinishing] = useState(false);

  const finishDraft = async () => {
    const count = groups.missingItemIds.length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('stocktake.finish.title', {count}),
        message: t('stocktake.finish.message'),
        confirmLabel: t('stocktake.finish.confirm'),
        cancelLabel: t('stocktake.keepCounting'),
      }));
    if (!isConfirmed) {
      return;
    }
    setIsFinishing(true);
    if (await enqueue(createStocktake({id, name, caseId, ...groups}))) {
      navigation.replace(RouteName.StocktakeResult, {stocktakeId: id});
      dispatch(stocktakeActions.removeDraft(id));
    } else {
      setIsFinishing(false);
    }
  };

  const discardDraft = async () => {
    const isConfirmed =
      countedIds.length === 0 ||
      (await confirm({
        title: t('stocktake.discard.title'),
        message: t('stocktake.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('stocktake.keepCounting'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.goBack();
      dispatch(stocktakeActions.removeDraft(id));
    }
  };

  return {finishDraft, discardDraft, isFinishing};
}
