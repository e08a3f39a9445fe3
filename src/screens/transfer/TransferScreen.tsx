import { MIME_TYPES } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useImportActions, useImportList } from '../../hooks/useImports';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecordStore, useSyncStore } from '../../hooks/useOfficeStores';
import { DownloadRow } from './DownloadRow';
import { ImportCard } from './ImportCard';

function ImportRows(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { pickImportFile } = useImportActions();
  const startImport = useAction(async () => {
    const file = await pickImportFile();
    if (file !== undefined) navigation.navigate('Import', { uri: file.uri, fileName: file.name });
  });
  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        title={t('transfer.pickFile')}
        subtitle={t('transfer.pickFileHint')}
        onPress={startImport.start}
      />
      <DownloadRow
        icon="document-outline"
        title={t('transfer.sample')}
        subtitle={t('transfer.sampleHint')}
        target={{
          path: '/imports/sample',
          fileName: `${t('transfer.sampleFileName')}.xlsx`,
          mimeType: MIME_TYPES.xlsx,
        }}
      />
    </RowGroup>
  );
}

function ExportRows(): ReactElement {
  const { t } = useFormatter();
  const baseName = t('transfer.exportFileName', { date: useToday() });
  return (
    <RowGroup>
      <DownloadRow
        icon="grid-outline"
        title={t('transfer.workbook')}
        subtitle={t('transfer.workbookHint')}
        target={{ path: '/exports/workbook', fileName: `${baseName}.xlsx`, mimeType: MIME_TYPES.xlsx }}
      />
      <DownloadRow
        icon="archive-outline"
        title={t('transfer.archive')}
        subtitle={t('transfer.archiveHint')}
        target={{ path: '/exports/archive', fileName: `${baseName}.zip`, mimeType: 'application/zip' }}
      />
    </RowGroup>
  );
}

export function TransferScreen(): ReactElement {
  const { t } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const isOffline = useSyncStore((state) => state.failure === 'offline');
  const hasPendingSaves = useRecordStore((state) => state.pendingSaveCount > 0);
  const importList = useImportList();
  return (
    <Screen>
      <Header title={t('transfer.title')} />
      <ScreenContent>
        {isOffline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t('errors.needs_connection')} />
        )}
        <SectionHeader title={t('transfer.importSection')} />
        {isReadOnly ? (
          <Banner tone="warning" icon="lock-closed-outline" message={t('transfer.readOnly')} />
        ) : (
          <ImportRows />
        )}

        <SectionHeader title={t('transfer.exportSection')} />
        {hasPendingSaves && <Banner tone="warning" message={t('transfer.pendingWarning')} />}
        <ExportRows />
        <AppText size="xs" color="textSecondary">
          {t('transfer.exportWarning')}
        </AppText>

        <SectionHeader title={t('transfer.history')} />
        <QueryBoundary query={importList}>
          {(imports) =>
            imports.length === 0 ? (
              <EmptySection message={t('transfer.noHistory')} />
            ) : (
              imports.map((summary) => <ImportCard key={summary.id} summary={summary} />)
            )
          }
        </QueryBoundary>
      </ScreenContent>
    </Screen>
  );
}
