import { isImageType, MIME_TYPES, type OfficeDocument } from '@dosseh/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { EqualColumns } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useFileActions } from '../../hooks/useFileActions';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../hooks/useTheme';
import { FilePreview } from './FilePreview';

// The header does not scroll, so a long title would leave no room for the document.
const MAX_HEADER_TITLE_LENGTH = 90;

type ViewedDocument = Pick<OfficeDocument, 'id' | 'title' | 'mime' | 'byteCount'>;

interface DocumentViewerProps {
  document: ViewedDocument;
  readDocument: (document: ViewedDocument) => Promise<Uint8Array>;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

/** A whole screen. It uses none of the office's stores, so the portal shows it too. */
export function DocumentViewer({
  document,
  readDocument,
  subtitle,
  actions,
}: DocumentViewerProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { printFile, shareFile } = useFileActions();
  const query = useQuery({
    queryKey: ['documentFile', document.id],
    queryFn: () => readDocument(document),
    staleTime: Infinity,
  });
  const printing = useAction(printFile);
  const sharing = useAction(shareFile);

  const { title, mime } = document;
  const isViewable = mime === MIME_TYPES.pdf || isImageType(mime);
  const file = query.data && { title, mime, bytes: query.data };

  return (
    <Screen>
      <Header
        title={title.length > MAX_HEADER_TITLE_LENGTH ? `${title.slice(0, MAX_HEADER_TITLE_LENGTH)}…` : title}
        subtitle={subtitle}
        actions={actions}
      />
      <View style={styles.content}>
        <QueryBoundary query={query}>
          {(bytes) =>
            isViewable ? (
              <FilePreview title={title} mime={mime} bytes={bytes} />
            ) : (
              <EmptyState
                icon="open-outline"
                title={t('documents.noPreviewTitle')}
                message={t('documents.noPreviewMessage')}
              />
            )
          }
        </QueryBoundary>
      </View>
      {file && (
        <BottomBar hasBorder>
          <EqualColumns gap="sm">
            <Button
              variant="tinted"
              icon="share-social-outline"
              label={t('documents.send')}
              isLoading={sharing.isRunning}
              onPress={() => sharing.start(file)}
            />
            {isViewable && (
              <Button
                variant="tinted"
                icon="print-outline"
                label={t('documents.print')}
                isLoading={printing.isRunning}
                onPress={() => printing.start(file)}
              />
            )}
          </EqualColumns>
        </BottomBar>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { flex: 1, justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  }),
);
