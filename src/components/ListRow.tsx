import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Below this width, the pill or the action moves under the text.
const MIN_TEXT_WIDTH = 110;
// At the normal text size. Larger text gets more lines, so that it shows as many words.
const MAX_TITLE_LINE_COUNT = 2;
const MAX_SUBTITLE_LINE_COUNT = 3;
// The no-break space keeps a wrapped line from starting with the dot.
const DETAIL_SEPARATOR = '\u00a0· ';

export interface ListRowProps {
  title: string;
  /** The parts of an array are joined with a middle dot; empty ones are left out. */
  subtitle?: string | (string | null | undefined | false)[];
  leading?: ReactNode;
  /** Shown inside the pressable area, such as a pill. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area, so that screen readers reach it. */
  action?: ReactNode;
  isSelected?: boolean;
  /** For a row that shows or hides further rows. */
  isExpanded?: boolean;
  onPress?: () => void;
}

export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  isSelected,
  isExpanded,
  onPress,
}: ListRowProps) {
  const {fontScale} = useWindowDimensions();
  const scaleLineCount = (lineCount: number) =>
    Math.ceil(lineCount * Math.max(fontScale, 1));
  const details = Array.isArray(subtitle) ? joinDetails(subtitle) : subtitle;
  const contentStyle = [styles.content, !!leading && styles.contentWithLeading];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text
            variant="row"
            numberOfLines={scaleLineCount(MAX_TITLE_LINE_COUNT)}>
            {title}
          </Text>
          {!!details && (
            <Text
              variant="caption"
              isMuted
              numberOfLines={scaleLineCount(MAX_SUBTITLE_LINE_COUNT)}>
              {details}
            </Text>
          )}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          aria-expanded={isExpanded}
          onPress={onPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    flexBasis: MIN_TEXT_WIDTH,
    minHeight: 56,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  contentWithLeading: {
    flexBasis: sizes.thumbnail + spacing.md + MIN_TEXT_WIDTH,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexShrink: 1},
  trailing: {maxWidth: '100%'},
  action: {paddingVertical: 6},
});
