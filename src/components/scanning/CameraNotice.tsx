import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {spacing, useColors} from '../../theme';
import {Text} from '../Text';

/** Explains why there is no camera picture. */
export function CameraNotice({reason}: {reason: 'denied' | 'unavailable'}) {
  const {t} = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.notice}>
      {!isNarrow && (
        <CameraOff color={colors.onHeaderMuted} size={36} strokeWidth={1.6} />
      )}
      <Text
        role="heading"
        variant="title"
        color={colors.onHeader}
        align="center">
        {t(`scanner.camera.${reason}.title`)}
      </Text>
      <Text color={colors.onHeaderMuted} align="center">
        {t(`scanner.camera.${reason}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {alignItems: 'center', gap: spacing.sm},
});
