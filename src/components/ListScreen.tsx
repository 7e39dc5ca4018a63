import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useIsReplicaComplete} from '../hooks/useData';
import {createStyles, radii, sizes, spacing} from '../theme';
import {Divider} from './Card';
import {
  ScreenFrame,
  type ScreenFrameProps,
  useContentPadding,
} from './ScreenFrame';
import {SectionHeader} from './SectionHeader';
import {Skeleton} from './Skeleton';
import {VirtualList} from './VirtualList';

export interface ListScreenProps<Row> extends Omit<
  ScreenFrameProps,
  'children' | 'hasEdge' | 'onFooterLayout'
> {
  /** A string among the rows is a section title, which starts a new card. */
  rows: readonly (Row | string)[];
  renderRow: (row: Row) => ReactElement;
  /** Shown above the rows, and spaced like the children of a Screen. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown if there are no rows. During the first sync, a skeleton is shown instead. */
  emptyState: ReactNode;
  onEndReached?: () => void;
}

const SMALL_SCREEN_HEIGHT = 640;

/** A screen with a virtualized list of any length, drawn as one card for each section. */
export function ListScreen<Row extends {id: string}>({
  rows,
  renderRow,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  ...frameProps
}: ListScreenProps<Row>) {
  const styles = useStyles();
  const padding = useContentPadding(!!frameProps.footer);
  const emptyStateOffset =
    Math.max(useWindowDimensions().height - SMALL_SCREEN_HEIGHT, 0) / 3;
  const isReplicaComplete = useIsReplicaComplete();
  const hasBody = rows.length > 0 || !!emptyState;

  const renderEntry = ({
    item: row,
    index,
  }: {
    item: Row | string;
    index: number;
  }) => {
    if (typeof row === 'string') {
      return (
        <View
          style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
          <SectionHeader title={row} />
        </View>
      );
    }
    const isFirst = typeof rows[index - 1] !== 'object';
    const isLast = typeof rows[index + 1] !== 'object';
    return (
      <View
        style={[
          styles.row,
          isFirst ? styles.firstRow : styles.laterRow,
          isLast && styles.lastRow,
        ]}>
        {!isFirst && <Divider />}
        {renderRow(row)}
      </View>
    );
  };

  return (
    <ScreenFrame {...frameProps}>
      <VirtualList
        data={rows}
        renderItem={renderEntry}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        ListHeaderComponent={
          listHeader ? (
            <View style={styles.listHeader}>{listHeader}</View>
          ) : null
        }
        ListFooterComponent={
          listFooter ? (
            <View style={[styles.listFooter, hasBody && styles.belowBody]}>
              {listFooter}
            </View>
          ) : null
        }
        ListEmptyComponent={
          isReplicaComplete || !emptyState ? (
            <View style={!listHeader && {paddingTop: emptyStateOffset}}>
              {emptyState}
            </View>
          ) : (
            <Skeleton />
          )
        }
        onEndReached={onEndReached}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          ...padding,
          paddingHorizontal: sizes.pageMargin,
        }}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyles(colors => ({
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
  listFooter: {gap: spacing.md},
  belowBody: {paddingTop: spacing.md},
  sectionTitle: {paddingBottom: spacing.md},
  laterSectionTitle: {paddingTop: spacing.md},
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // FlashList can leave a gap of one point between two rows, which would show the page.
  laterRow: {boxShadow: `0 -1px 0 ${colors.card}`},
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
