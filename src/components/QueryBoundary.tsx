import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { describeError } from '../i18n/errorMessages';
import { EmptyState, LoadingState } from './EmptyState';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline and error states of data that comes straight from the server. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={describeError(formatter, query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
