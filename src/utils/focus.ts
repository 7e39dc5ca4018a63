import type {RefObject} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

/** Returns the props that make a field's return key move on to the field of `nextRef`. */
export function buildNextFieldProps(
  nextRef: RefObject<TextInput | null>,
): Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
}
