import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useClock';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecordScan } from '../../hooks/useRecordScan';
import {
  listAttentionItems,
  scanAttentionSources,
  type AttentionItem,
} from '../../stores/selectors/attentionSelectors';
import { DeadlineSheet } from '../deadlines/DeadlineSheet';
import { HearingFormSheet } from '../hearings/HearingFormSheet';
import { HearingResultSheet } from '../hearings/HearingResultSheet';

interface Attention {
  items: AttentionItem[];
  isLoading: boolean;
  /** Opens the action that clears `item`. */
  openItem: (item: AttentionItem) => void;
  /** Render it outside the rows, because saving it removes its row. */
  sheet: ReactNode;
}

export function useAttention(): Attention {
  const navigation = useNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { result: sources, isComplete } = useRecordScan(
    useCallback((records) => scanAttentionSources(records, today), [today]),
  );
  const items = useMemo(() => (sources ? listAttentionItems(sources, today) : []), [sources, today]);
  const [selected, setSelected] = useState<AttentionItem | null>(null);
  const closeSheet = (): void => setSelected(null);

  const openItem = useCallback(
    (item: AttentionItem) => {
      const { kind, id, caseId } = item;
      if (kind === 'unreturnedPaper' || kind === 'overdueTask')
        navigation.navigate('TaskForm', { taskId: id });
      else if (isReadOnly && caseId !== null) navigation.navigate('CaseDetail', { caseId });
      else setSelected(item);
    },
    [navigation, isReadOnly],
  );

  const sheet = selected && (
    <>
      {'deadline' in selected && (
        <DeadlineSheet key={selected.id} deadlineId={selected.id} onClose={closeSheet} />
      )}
      {selected.kind === 'unrecordedHearing' && (
        <HearingResultSheet hearing={selected.hearing} onClose={closeSheet} />
      )}
      {selected.kind === 'unscheduledCase' && <HearingFormSheet caseId={selected.id} onClose={closeSheet} />}
    </>
  );
  return { items, isLoading: !isComplete, openItem, sheet };
}
