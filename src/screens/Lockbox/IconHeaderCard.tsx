import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card, type Icon, IconTile, Text} from '../../components';
import {useIsNarrow} from '../../hooks';
import {createStyles, spacing} from '../../theme';

const TILE_SIZE = 88;
const FRAME_WIDTH = 6;
const MAX_HEADLINE_LENGTH = 40;

interface IconHeaderCardProps {
  icon: Icon;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** A card with a large icon across its top edge, for a screen with the gradient. */
export function IconHeaderCard({
  icon,
  title,
  hint,
  children,
}: IconHeaderCardProps) {
  const styles = useStyles();
  // On a small phone, the icon would push the warning or the field off the screen.
  const hasIcon = !useIsNarrow();
  return (
    <Card style={hasIcon && styles.card}>
      {hasIcon && (
        <View style={styles.frame}>
          <IconTile icon={icon} size={TILE_SIZE} />
        </View>
      )}
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          align="center">
          {title}
        </Text>
        <Text isMuted align="center">
          {hint}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {marginTop: TILE_SIZE / 2 + FRAME_WIDTH, paddingTop: 0},
  frame: {
    alignSelf: 'center',
    marginTop: -(TILE_SIZE / 2 + FRAME_WIDTH),
    marginBottom: -spacing.sm,
    padding: FRAME_WIDTH,
    borderRadius: 32,
    backgroundColor: colors.card,
  },
  heading: {gap: spacing.xs, marginBottom: spacing.xs},
}));
