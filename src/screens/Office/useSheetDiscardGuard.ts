import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components';
import {DISMISSAL_DELAY_MS} from '../../components/Sheet';
import {buildDiscardConfirmation} from '../../hooks';

/**
 * Asks before a sheet with unsaved changes closes. iOS cannot stack modals, so the sheet is hidden
 * during the question, and its caller keeps the input.
 */
export function useSheetDiscardGuard(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): {isVisible: boolean; dismissSheet: () => void} {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);

  const resolveDismissal = useEffectEvent(async () => {
    if (!hasUnsavedChanges || (await confirm(buildDiscardConfirmation(t)))) {
      onClose();
    } else {
      setTimeout(() => setIsVisible(true), DISMISSAL_DELAY_MS);
    }
  });
  // A drag calls the sheet's first `onClose`, which would not see later input.
  useEffect(() => {
    if (!isVisible) {
      resolveDismissal();
    }
  }, [isVisible]);

  return {isVisible, dismissSheet: () => setIsVisible(false)};
}
