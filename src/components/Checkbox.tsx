import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {createStyles, radii, sizes, useColors} from '../theme';
import {Touchable} from './Touchable';

/** The round mark alone, for a row that is itself the control. */
export function CheckMark({isChecked}: {isChecked: boolean}) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Check color={colors.onAccent} size={15} strokeWidth={3} />}
    </View>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  /** Read by screen readers. */
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({isChecked, label, onChange}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={useStyles().target}>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.mutedText,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
