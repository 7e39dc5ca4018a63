import {View} from 'react-native';
import type {PdfViewProps} from '../../src/device/system';

const FILL = {flex: 1, borderWidth: 0};

/** Shows the PDF in the browser's own viewer. */
export function FakePdfView({uri}: PdfViewProps) {
  return (
    <View style={FILL} testID="pdf-view">
      <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FILL} />
    </View>
  );
}
