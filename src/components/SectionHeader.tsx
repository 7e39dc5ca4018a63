import {StyleSheet, View} from 'react-native';
import {sizes, spacing, useColors} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress: () => void};
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  const colors = useColors();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="row" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={`${title}: ${action.label}`}
          onPress={action.onPress}
          style={styles.action}>
          <Text variant="label" color={colors.accent}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -10,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
