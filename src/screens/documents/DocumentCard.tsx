import { isImageType, MIME_TYPES, toCairoDate } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { Expanded, Row, SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useDocumentStore, useFilingName } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { describeProblem } from '../../i18n/errorMessages';
import { formatFileSize } from '../../i18n/fileSizes';
import { joinValues } from '../../i18n/formatter';
import type { DocumentItem } from '../../stores/selectors/documentSelectors';
import { DocumentSheet } from './DocumentSheet';

interface DocumentCardProps {
  document: DocumentItem;
  /** Names the case or the client that the document is filed under. */
  showsFiling?: boolean;
}

function getDocumentIcon(mime: string): IconName {
  if (isImageType(mime)) return 'image-outline';
  return mime === MIME_TYPES.pdf ? 'document-text-outline' : 'document-attach-outline';
}

function DocumentStatus({
  document: { id, upload, sharedWithClient },
}: DocumentCardProps): ReactElement | null {
  const formatter = useFormatter();
  const isOnDevice = useDocumentStore((state) => state.isOnDevice(id));
  const retry = useAction(useDocumentStore((state) => state.retryUpload));
  const { t } = formatter;

  if (upload?.problem) {
    return (
      <>
        <Banner
          tone="error"
          message={t('documents.uploadRefused', { cause: describeProblem(formatter, upload.problem) })}
        />
        <Button variant="tinted" label={t('documents.retryUpload')} onPress={() => retry.start(id)} />
      </>
    );
  }
  if (!isOnDevice && !sharedWithClient) return null;
  return (
    <SpreadRow>
      {upload?.isAccepted === false ? (
        <IconLabel icon="cloud-upload-outline" label={t('documents.uploadPending')} />
      ) : (
        isOnDevice && <IconLabel icon="checkmark-circle-outline" label={t('documents.onDevice')} />
      )}
      {sharedWithClient && <Pill tone="info" label={t('documents.shared')} />}
    </SpreadRow>
  );
}

export function DocumentCard({ document, showsFiling = false }: DocumentCardProps): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const filingName = useFilingName(document);
  const [isEditing, setIsEditing] = useState(false);
  const { t, formatDate } = formatter;
  const { id, title, mime, pages, byteCount, createdAt } = document;
  const editAction = useEditAction(t('documents.editLabel', { title }), () => setIsEditing(true));

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={editAction && styles.rowWithButton}>
        <Expanded>
          <ListRow
            icon={getDocumentIcon(mime)}
            title={title}
            subtitle={joinValues(
              showsFiling && filingName,
              formatDate(toCairoDate(createdAt)),
              pages === null
                ? formatFileSize(formatter, byteCount)
                : t('documents.pageCount', { count: pages }),
            )}
            hasChevron={false}
            onPress={() => navigation.navigate('Document', { documentId: id })}
          />
        </Expanded>
        <PendingBadge resource="documents" id={id} />
        {editAction && <IconButton icon="ellipsis-vertical" {...editAction} />}
      </Row>
      <DocumentStatus document={document} />
      {isEditing && <DocumentSheet document={document} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, rowWithButton: { marginEnd: -SPACING.md } });
