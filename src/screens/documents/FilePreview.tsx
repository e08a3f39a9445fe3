import { formatFileName, isImageType } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import type { DocumentContent } from '../../services/documents/pickedFiles';
import { ZoomableImage } from './ZoomableImage';

/** Shows a PDF or an image. */
export function FilePreview({ title, mime, bytes }: DocumentContent & { title: string }): ReactElement {
  const { t } = useFormatter();
  const { PdfView } = useServices();
  const file = useTemporaryFile(formatFileName('preview', mime), bytes);
  const [position, setPosition] = useState<{ number: number; total: number }>();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const markUnreadable = (): void => setIsUnreadable(true);

  if (isUnreadable || file.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('documents.previewFailedTitle')}
        message={t(isUnreadable ? 'documents.previewFailedMessage' : 'errors.device_failure')}
      />
    );
  }
  if (file.status !== 'ready') return <LoadingState message={t('documents.loading')} />;
  if (isImageType(mime)) return <ZoomableImage uri={file.uri} label={title} onError={markUnreadable} />;
  return (
    <>
      <PdfView
        uri={file.uri}
        onPageChange={(pageIndex, total) => setPosition({ number: pageIndex + 1, total })}
        onError={markUnreadable}
      />
      {position && (
        <View style={styles.position}>
          <Pill tone="primary" label={t('documents.pageNumber', position)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center', pointerEvents: 'none' },
});
