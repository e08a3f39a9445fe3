import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MissingRecord } from '../../components/MissingRecord';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useHistory } from '../../hooks/useHistory';
import { useRecord } from '../../hooks/useRecords';
import { describeError } from '../../i18n/errorMessages';
import { formatRecordTitle } from '../../i18n/recordTitles';
import type { ScreenProps } from '../../navigation/routes';
import { HistoryCard } from './HistoryCard';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { resource, id } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const subject = useRecord(resource, id);
  const query = useHistory({ resource, id });
  const nextPage = useAction(() => query.fetchNextPage({ throwOnError: true }));
  if (subject === undefined) return <MissingRecord />;

  return (
    <Screen>
      <Header title={t('history.title')} subtitle={formatRecordTitle(formatter, resource, subject)} />
      <QueryBoundary query={query}>
        {(entries) => (
          <ScreenList
            items={entries}
            renderItem={(entry) => <HistoryCard entry={entry} isChild={entry.resource !== resource} />}
            footer={
              query.hasNextPage && (
                <Button
                  variant="tinted"
                  label={t('common.showMore')}
                  isLoading={nextPage.isRunning}
                  onPress={nextPage.start}
                />
              )
            }
          >
            <SyncBanner />
            {query.isRefetchError && (
              <Banner
                tone="warning"
                message={describeError(formatter, query.error)}
                onPress={() => void query.refetch()}
              />
            )}
          </ScreenList>
        )}
      </QueryBoundary>
    </Screen>
  );
}
