import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';
import type { AttentionItem } from '../../stores/selectors/attentionSelectors';
import { ATTENTION_ICONS, AttentionRow } from './AttentionRow';
import { useAttention } from './useAttention';

function SummaryRow({
  leadingKind,
  items,
}: {
  leadingKind: AttentionItem['kind'];
  items: AttentionItem[];
}): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const countsByKind = new Map<AttentionItem['kind'], number>();
  for (const { kind } of items) countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
  const [title = '', ...others] = [...countsByKind].map(([kind, count]) =>
    t(`attention.counts.${kind}`, { count }),
  );
  return (
    <ListRow
      {...ATTENTION_ICONS[leadingKind]}
      title={title}
      subtitle={joinValues(...others)}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}

/** Home's "Needs attention", in at most two rows: the most urgent item, and a count of the others. */
export function AttentionCard(): ReactElement {
  const { items, isLoading, openItem, sheet } = useAttention();
  const [first, second] = items;
  return (
    <>
      {isLoading && !first && <LoadingState />}
      {first && (
        <RowGroup>
          <AttentionRow item={first} onPress={openItem} />
          {second &&
            (items.length > 2 ? (
              <SummaryRow leadingKind={second.kind} items={items.slice(1)} />
            ) : (
              <AttentionRow item={second} onPress={openItem} />
            ))}
        </RowGroup>
      )}
      {sheet}
    </>
  );
}
