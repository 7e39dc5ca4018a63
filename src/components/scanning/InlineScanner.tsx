import {useEffect} from 'react';
import {BackHandler} from 'react-native';
import {ScanScreen, type ScanScreenProps} from './ScanScreen';

/** A scanner that an editor shows in its own place, so that its form keeps its values. */
export function InlineScanner(props: ScanScreenProps & {onClose: () => void}) {
  const {onClose} = props;
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);
  return <ScanScreen {...props} />;
}
