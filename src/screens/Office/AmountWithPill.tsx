import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PendingPill, Text} from '../../components';
import type {Quote, Sale} from '../../domain/quotes';
import {useIsPending} from '../../hooks';
import {formatMoney} from '../../utils/numbers';

/** The end of a row: the record's total, above `pill` or, until it is synced, the pending pill. */
export function AmountWithPill({
  record,
  pill,
}: {
  record: Quote | Sale;
  pill?: ReactNode;
}) {
  const isPending = useIsPending(record.id);
  return (
    <View style={styles.column}>
      <Text variant="row">{formatMoney(record.total, record.currency)}</Text>
      {isPending ? <PendingPill /> : pill}
    </View>
  );
}

const styles = StyleSheet.create({column: {alignItems: 'flex-end', gap: 2}});
