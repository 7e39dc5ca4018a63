import {useTranslation} from 'react-i18next';
import {PendingPill, Pill} from '../../components';
import {isOverdue} from '../../domain/checkouts';
import type {Checkout} from '../../domain/records';
import {useIsPending, useNow} from '../../hooks';

const TONES = {open: 'info', partial: 'info', closed: 'success'} as const;

export function CheckoutStatusPill({checkout}: {checkout: Checkout}) {
  const {t} = useTranslation();
  const now = useNow();
  if (useIsPending(checkout.id)) {
    return <PendingPill />;
  }
  if (isOverdue(checkout, now)) {
    return <Pill tone="danger" label={t('common.itemStatus.overdue')} />;
  }
  return (
    <Pill
      tone={TONES[checkout.state]}
      label={t(`checkouts.state.${checkout.state}`)}
    />
  );
}
