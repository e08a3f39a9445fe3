import type { RecordKey } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { useRecordStore } from '../hooks/useOfficeStores';
import type { ContentColor } from './AppText';
import { Icon } from './Icon';

/** The cloud on a record whose changes have not reached the server. */
export function PendingBadge({
  resource,
  id,
  color,
}: RecordKey & { color?: ContentColor }): ReactElement | null {
  const { t } = useFormatter();
  const isPending = useRecordStore((state) => state.isPending({ resource, id }));
  if (!isPending) return null;
  return (
    <View accessible role="img" aria-label={t('sync.pendingBadge')}>
      <Icon name="cloud-upload-outline" color={color} />
    </View>
  );
}
