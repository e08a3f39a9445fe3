import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageURISource } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useCaptureStore } from '../../hooks/useDocuments';
import type { CapturePage } from '../../services/documents/capturePages';

interface CapturePageSheetProps {
  title: string;
  page: CapturePage;
  onClose: () => void;
}

/** A data URI needs no plaintext file. */
export function toJpegSource(base64: string): ImageURISource {
  return { uri: `data:image/jpeg;base64,${base64}` };
}

/** Shows one page at full size, so that the user can check it is legible before the paper is handed back. */
export function CapturePageSheet({ title, page, onClose }: CapturePageSheetProps): ReactElement {
  const pageFiles = useCaptureStore((state) => state.pageFiles);
  const query = useQuery({ queryKey: ['pageImage', page], queryFn: () => pageFiles.readImage(page) });
  return (
    <BottomSheet title={title} onClose={onClose} hasOwnList>
      <QueryBoundary query={query}>
        {(base64) => <Image source={toJpegSource(base64)} resizeMode="contain" style={styles.image} />}
      </QueryBoundary>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
