import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

export interface PdfViewProps {
  uri: string;
  onPageChange: (pageIndex: number, pageCount: number) => void;
  /** Called for a damaged or password-protected file. */
  onError: () => void;
}

export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <PdfRendererView
      source={uri}
      style={{ backgroundColor: 'transparent' }}
      onPageChange={onPageChange}
      onError={onError}
    />
  );
}
