import { useCallback, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import type { AttentionItem } from '../../stores/selectors/attentionSelectors';
import { AttentionRow } from './AttentionRow';
import { useAttention } from './useAttention';

export function AttentionScreen(): ReactElement {
  const { t } = useFormatter();
  const { items, isLoading, openItem, sheet } = useAttention();
  const renderItem = useCallback(
    (item: AttentionItem) => (
      <RowGroup>
        <AttentionRow item={item} onPress={openItem} />
      </RowGroup>
    ),
    [openItem],
  );
  return (
    <Screen>
      <Header title={t('attention.title')} />
      <ScreenList
        items={items}
        isLoading={isLoading}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        }
      >
        <SyncBanner />
      </ScreenList>
      {sheet}
    </Screen>
  );
}
