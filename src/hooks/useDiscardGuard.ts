import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type Confirmation, useConfirm} from '../components/ConfirmProvider';

export function buildDiscardConfirmation(t: TFunction): Confirmation {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

/**
 * Asks before the user leaves a form with unsaved changes. Returns a function that leaves without
 * asking, by going back or by running `navigate`.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
): (navigate?: () => void) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isLeaving.current || (await confirm(buildDiscardConfirmation(t)));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isLeaving.current = true;
    navigate();
  };
}
