import {StyleSheet} from 'react-native';
import {useColors} from '../theme';
import {Text} from './Text';

export function FieldError({message}: {message: string}) {
  return (
    <Text
      role="alert"
      variant="caption"
      color={useColors().tones.danger.text}
      style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({message: {marginHorizontal: 6}});
