import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles, radii, shadows, spacing} from '../theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded card that spaces its children. */
export function Card({children, style}: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows, with a divider between each two. */
export function RowCard({children, style}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows, style]}>
      <Rows>{children}</Rows>
    </View>
  );
}

/** Puts a divider between each two children. */
export function Rows({children}: {children: ReactNode}) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  rows: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  divider: {height: 1, backgroundColor: colors.border},
}));
