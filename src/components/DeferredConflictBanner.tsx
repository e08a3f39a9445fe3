import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../hooks/useAction';
import { useConfirm } from '../hooks/useConfirm';
import { useFormatter } from '../hooks/useFormatter';
import { useOfficeStores } from '../hooks/useOfficeStores';
import { describeConflictMatches } from '../i18n/conflictDescriptions';
import { Banner } from './Banner';

/** Shows one deferred conflict check that found a match, until the member confirms having reviewed it. */
export function DeferredConflictBanner(): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const confirm = useConfirm();
  const { conflictStore } = useOfficeStores();
  const check = useStore(conflictStore, ({ checks }) => checks.find(({ report }) => report !== null));

  const review = useAction(async () => {
    if (!check?.report) return;
    const lines = describeConflictMatches(formatter, check.report.matches);
    if (check.report.hasRestrictedMatch) lines.push(t('conflicts.restrictedMatch'));
    const isReviewed = await confirm({
      title: check.name,
      message: lines.join('\n'),
      confirmLabel: t('conflicts.confirmReview'),
      cancelLabel: t('conflicts.reviewLater'),
      isDestructive: false,
    });
    if (isReviewed) await conflictStore.getState().dismissCheck(check.id);
  });

  if (check === undefined) return null;
  return (
    <Banner
      tone="warning"
      message={t('conflicts.deferredMatch', { name: check.name })}
      onPress={review.start}
    />
  );
}
