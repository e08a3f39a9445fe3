import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/services/native/PdfView';

/** Shows the browser's own PDF viewer. Jest renders the frame as a plain element. */
export function FakePdfView({ uri }: PdfViewProps): ReactElement {
  return (
    <View testID="pdfView" id={uri} style={{ flex: 1 }}>
      <iframe src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
