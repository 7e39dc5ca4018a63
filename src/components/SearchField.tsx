import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {fonts, radii, sizes, spacing, useColors} from '../theme';
import {IconButton} from './IconButton';

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  /** The default suits the charcoal header. */
  isOnCard?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  isOnCard,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const color = isOnCard ? colors.text : colors.onHeader;
  const mutedColor = isOnCard ? colors.mutedText : colors.onHeaderMuted;
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: isOnCard ? colors.background : colors.headerControl},
      ]}>
      <Search color={mutedColor} size={sizes.icon} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={mutedColor}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, value === '' && styles.emptyInput, {color}]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color={mutedColor}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 46,
    paddingLeft: 18,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: {marginRight: spacing.md},
});
