import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors} from '../../theme';
import {IconButton} from '../IconButton';
import {TextField} from '../TextField';

interface CodeEntryProps {
  label: string;
  autoFocus: boolean;
  onSubmit: (code: string) => void;
}

/** Keeps the focus after each code, so that a handheld scanner can type one after another. */
export function CodeEntry({label, autoFocus, onSubmit}: CodeEntryProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const [code, setCode] = useState('');
  const submitCode = () => {
    setCode('');
    onSubmit(code);
  };
  return (
    <TextField
      label={label}
      value={code}
      onChangeText={setCode}
      onSubmitEditing={submitCode}
      submitBehavior="submit"
      returnKeyType="go"
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={500}
      suffix={
        <IconButton
          icon={ArrowRight}
          label={t('scanner.lookUp')}
          color={colors.accent}
          onPress={submitCode}
        />
      }
    />
  );
}
