import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a detail screen whose record was deleted or withdrawn while it was open. */
export function MissingRecord(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Screen isCentered>
      <EmptyState
        icon="folder-open-outline"
        title={t('common.missingRecordTitle')}
        message={t('common.missingRecordMessage')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
