import { useState } from 'react';
import type { LabeledAction } from '../utils/toast';
import { useFormatter } from './useFormatter';

const PAGE_SIZE = 10;

/** Limits the rendered rows of a section that is not virtualized. `showMoreAction` adds a page. */
export function usePagedItems<Item>(items: readonly Item[]): {
  visibleItems: Item[];
  showMoreAction: LabeledAction | undefined;
} {
  const { t } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const showMoreAction = {
    label: t('common.showMore'),
    onPress: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreAction: items.length > visibleCount ? showMoreAction : undefined,
  };
}
