import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../theme';
import {IconButton, type IconButtonProps} from './IconButton';

/** The button at the end of a row. It overlaps the card's padding, to align its icon with the edge. */
export function RemoveButton(props: Omit<IconButtonProps, 'icon'>) {
  return (
    <View style={styles.container}>
      <IconButton icon={X} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginRight: (sizes.icon - sizes.touchTarget) / 2},
});
