import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PendingPill, Text} from '../../components';
import type {Quote, Sale} from '../../domain/quotes';
import {useIsNarrow, useIsPending} from '../../hooks';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/numbers';

// Below this, the amount no longer fits beside the row's text, and gets a line of its own.
const MIN_STACKED_WIDTH = 280;

/** The end of a row: the record's total, above `pill` or, until it is synced, the pending pill. */
export function AmountWithPill({
  record,
  pill,
}: {
  record: Quote | Sale;
  pill?: ReactNode;
}) {
  const isPending = useIsPending(record.id);
  const isOnOwnLine = useIsNarrow(MIN_STACKED_WIDTH);
  return (
    <View style={isOnOwnLine ? styles.line : styles.column}>
      <Text variant="row">{formatMoney(record.total, record.currency)}</Text>
      {isPending ? <PendingPill /> : pill}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end', gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
