import { formatRecordKey } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordStore, useSyncStore } from '../../hooks/useOfficeStores';
import { UnsentDocumentsRow } from '../documents/UnsentDocumentsScreen';
import { LostRecordCard } from './LostRecordCard';
import { LostRecordsOffer } from './LostRecordsOffer';
import { RejectionCard } from './RejectionCard';

export function SyncScreen(): ReactElement {
  const { t, formatDateTime } = useFormatter();
  const { failure, isSyncing, lastSyncedAt, requestSync } = useSyncStore((state) => state);
  const { pendingSaveCount, damagedSaveCount, rejections, lostRecords } = useRecordStore((state) => state);
  const items = [
    ...lostRecords.map((record) => ({ id: formatRecordKey(record), record })),
    ...rejections.map((rejection) => ({ id: rejection.change.changeId, rejection })),
  ];

  return (
    <Screen>
      <Header title={t('sync.title')} />
      <ScreenList
        items={items}
        renderItem={(item) =>
          'record' in item ? (
            <LostRecordCard record={item.record} />
          ) : (
            <RejectionCard rejection={item.rejection} />
          )
        }
        emptyState={<EmptySection message={t('sync.noRejections')} />}
      >
        {damagedSaveCount > 0 && (
          <Banner tone="error" message={t('sync.damagedSaves', { total: damagedSaveCount })} />
        )}
        <RowGroup>
          <ListRow
            icon={failure === null ? 'cloud-done-outline' : 'cloud-offline-outline'}
            tone={failure === null ? 'success' : 'warning'}
            title={t(failure === null ? 'sync.connected' : `sync.failures.${failure}`)}
            subtitle={
              lastSyncedAt === null ? undefined : t('sync.lastSync', { time: formatDateTime(lastSyncedAt) })
            }
          />
          <ListRow icon="cloud-upload-outline" title={t('sync.pendingCount', { count: pendingSaveCount })} />
          <UnsentDocumentsRow />
        </RowGroup>
        <Button
          label={t('sync.syncNow')}
          icon="sync-outline"
          isLoading={isSyncing}
          onPress={() => void requestSync()}
        />
        <SectionHeader title={t('sync.notSaved')} />
        <LostRecordsOffer />
      </ScreenList>
    </Screen>
  );
}
