import type { RecordKey } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecordCache, useSaveEdits } from '../../hooks/useRecords';
import { useRecordSummaries } from '../../hooks/useRecordSummaries';
import { joinValues } from '../../i18n/formatter';
import { planRestoration } from '../../stores/selectors/trashSelectors';
import { showToast } from '../../utils/toast';

/** Restores a deleted record. When that also restores a deleted ancestor, it asks first. */
export function RestoreRecordButton({ resource, id }: RecordKey): ReactElement | null {
  const { t } = useFormatter();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const getSummary = useRecordSummaries();

  const restoration = useAction(async () => {
    const edits = planRestoration(records, { resource, id });
    const ancestors = edits.filter((edit) => edit.resource !== resource);
    const question = {
      title: t('trash.restoreParentsTitle'),
      message: t('trash.restoreParentsMessage', {
        titles: joinValues(...ancestors.map((ancestor) => getSummary(ancestor).title)),
      }),
      confirmLabel: t('trash.restore'),
      isDestructive: false,
    };
    if (ancestors.length > 0 && !(await confirm(question))) return;
    await saveEdits(edits);
    showToast(t('trash.restored'));
  });

  if (useIsReadOnly()) return null;
  return (
    <Button
      variant="tinted"
      label={t('trash.restore')}
      accessibilityLabel={t('trash.restoreRecord', { title: getSummary({ resource, id }).title })}
      onPress={restoration.start}
    />
  );
}
