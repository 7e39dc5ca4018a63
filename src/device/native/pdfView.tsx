import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../system';

export function NativePdfView({uri, onError}: PdfViewProps) {
  return (
    <Pdf
      style={styles.pdf}
      source={{uri}}
      trustAllCerts={false}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
