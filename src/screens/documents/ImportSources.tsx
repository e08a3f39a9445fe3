import type { Filing } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useFileImport, usePhotoImport } from '../../hooks/useDocumentImport';
import { useFormatter } from '../../hooks/useFormatter';

interface ImportSourcesProps {
  filing: Filing;
  onPhotosPicked: () => void;
  onFilesImported: () => void;
}

/** The rows that open the photo picker and the file picker, and the cause of each refused file. */
export function ImportSources({ filing, onPhotosPicked, onFilesImported }: ImportSourcesProps): ReactElement {
  const { t } = useFormatter();
  const photoImport = usePhotoImport(filing, onPhotosPicked);
  const fileImport = useFileImport(filing, onFilesImported);
  if (photoImport.isRunning || fileImport.isRunning) return <LoadingState />;
  return (
    <>
      <ListRow
        icon="images-outline"
        title={t('documents.sources.photos')}
        subtitle={t('documents.sources.photosHint')}
        onPress={photoImport.start}
      />
      <ListRow
        icon="folder-open-outline"
        title={t('documents.sources.files')}
        subtitle={t('documents.sources.filesHint')}
        onPress={fileImport.start}
      />
      {fileImport.refusals.map((message, index) => (
        <Banner key={index} tone="error" message={message} />
      ))}
    </>
  );
}
