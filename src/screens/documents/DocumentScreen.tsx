import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { useDocument, useDocumentStore } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import type { ScreenProps } from '../../navigation/routes';
import type { DocumentItem } from '../../stores/selectors/documentSelectors';
import { DocumentSheet } from './DocumentSheet';
import { DocumentViewer } from './DocumentViewer';

function EditableViewer({ document }: { document: DocumentItem }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const readDocument = useDocumentStore((state) => state.readDocument);
  const [isEditing, setIsEditing] = useState(false);
  const editAction = useEditAction(t('documents.editTitle'), () => setIsEditing(true));

  return (
    <>
      <DocumentViewer
        document={document}
        readDocument={readDocument}
        subtitle={document.sharedWithClient ? t('documents.shared') : undefined}
        actions={editAction && <IconButton icon="create-outline" color="onPrimary" {...editAction} />}
      />
      {isEditing && (
        <DocumentSheet
          document={document}
          onClose={() => setIsEditing(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const document = useDocument(route.params.documentId);
  return document === undefined ? (
    <MissingRecord />
  ) : (
    <EditableViewer key={document.id} document={document} />
  );
}
