import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** A caption above its value. Several in a row share its width. */
export function LabelledValue({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}) {
  return (
    <View accessible style={styles.container}>
      <Text variant="caption" isMuted>
        {label}
      </Text>
      <Text variant="strong" selectable>
        {value || '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1, flexShrink: 1}});
