import {View} from 'react-native';
import {getInitials} from '../domain/people';
import {createStyles, radii, useColors} from '../theme';
import {Text} from './Text';

const STACK_AVATAR_SIZE = 32;

function Bubble({text, size}: {text: string; size: number}) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bubble, {width: size, height: size}]}>
      <Text
        variant="strong"
        color={colors.tones.info.text}
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size * 0.6}}>
        {text}
      </Text>
    </View>
  );
}

export function Avatar({name, size = 44}: {name: string; size?: number}) {
  return <Bubble text={getInitials(name)} size={size} />;
}

/** Overlapping avatars. Those past `maxCount` are shown as a number. */
export function AvatarStack({
  names,
  maxCount = 3,
}: {
  names: string[];
  maxCount?: number;
}) {
  const styles = useStyles();
  const texts = names.slice(0, maxCount).map(getInitials);
  if (names.length > maxCount) {
    texts.push(`+${names.length - maxCount}`);
  }
  return (
    <View accessible aria-label={names.join(', ')} style={styles.stack}>
      {texts.map((text, index) => (
        <View key={index} style={styles.ring}>
          <Bubble text={text} size={STACK_AVATAR_SIZE} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tones.info.background,
  },
  stack: {flexDirection: 'row', paddingLeft: 4},
  ring: {
    marginLeft: -6,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
}));
