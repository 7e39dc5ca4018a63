import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast, showToast} from '../../components';
import {getCurrentLanguage} from '../../core/i18n';
import {useDevice, useSession} from '../../hooks';
import {fetchQuotePdf} from '../../services/quotes.api';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {
  createQuote,
  updateQuote,
} from '../../sync/operations/quotes.operations';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {formatQuoteTitle} from './quoteDisplay';

function isUnsentChange(operation: PendingOp, quoteId: string): boolean {
  return isOperationOf(operation, createQuote)
    ? operation.payload.id === quoteId
    : isOperationOf(operation, updateQuote) &&
        operation.payload.quoteId === quoteId;
}

export function useShareQuotePdf(quoteId: string) {
  const {t} = useTranslation();
  const {api, engine, store} = useSession();
  const {files, shareSheet} = useDevice();
  const [isSharing, setIsSharing] = useState(false);

  const sharePdf = async (): Promise<void> => {
    setIsSharing(true);
    try {
      await engine.syncNow();
      // The server prints its own copy, which must not lack a change that is still on the phone.
      const quote = engine.getData().quotes.get(quoteId);
      if (
        !quote ||
        store
          .getState()
          .queue.some(operation => isUnsentChange(operation, quoteId))
      ) {
        showToast(t('quotes.pdf.notSynced'), 'error');
        return;
      }
      const bytes = await fetchQuotePdf(api, quoteId, getCurrentLanguage());
      const file = await files.writeTemporaryFile(
        `${formatQuoteTitle(t, quote)}.pdf`,
        'application/pdf',
        bytes,
      );
      await shareSheet.shareFile(file);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSharing(false);
    }
  };

  return {sharePdf, isSharing};
}
