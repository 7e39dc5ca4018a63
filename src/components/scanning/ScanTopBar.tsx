import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, useColors} from '../../theme';
import {HeaderButton} from '../Header';
import {Text} from '../Text';

interface ScanTopBarProps {
  title: ReactNode;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onClose: () => void;
}

export function ScanTopBar({
  title,
  hasTorch,
  isTorchOn,
  onToggleTorch,
  onClose,
}: ScanTopBarProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.topBar, {paddingTop: insets.top + spacing.sm}]}>
      <HeaderButton icon={X} label={t('common.close')} onPress={onClose} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="row"
            color={colors.onHeader}
            align="center"
            numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.torch}>
        {hasTorch && (
          <HeaderButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1, maxWidth: 250},
  torch: {width: sizes.touchTarget},
});
