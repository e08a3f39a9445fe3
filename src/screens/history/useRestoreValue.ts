import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFieldDescriptions } from '../../hooks/useFieldDescriptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useMember, useOffice } from '../../hooks/useOffice';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecordCache, useRecords, useSaveEdits } from '../../hooks/useRecords';
import type { Formatter } from '../../i18n/formatter';
import type { RecordCache } from '../../services/records/recordCache';
import { getCurrentClientId } from '../../stores/selectors/documentSelectors';
import { getExcerpt } from '../../utils/excerpt';
import { showToast } from '../../utils/toast';
import { canRestoreValue, planValueRestoration, type EarlierValue } from './valueRestoration';

/** Returns a sentence on what restoring the value does beyond its own record, or nothing. */
function describeEffects(
  { t }: Formatter,
  records: RecordCache,
  { resource, id, field, values }: EarlierValue,
): string[] {
  if (resource === 'hearings' && 'nextDate' in values) return [t('history.resultEffects')];
  if (field === 'clientId') return [t('history.clientEffects')];
  if (values.sharedWithClient !== true && values.feesShared !== true) return [];
  const document = records.getRecord('documents', id);
  const clientId = document
    ? getCurrentClientId(records, document)
    : records.getRecord('cases', id)?.clientId;
  return [t('history.sharingEffects', { name: records.getRecord('clients', clientId)?.name ?? '' })];
}

/** Returns a function that restores `value` after a question, or undefined when the member cannot restore it. */
export function useRestoreValue(value: EarlierValue): (() => void) | undefined {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useOfficeStores();
  const member = useMember();
  const { members } = useOffice();
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const describeFields = useFieldDescriptions();
  const isReadOnly = useIsReadOnly();
  const canRestore = useRecords((cache) => canRestoreValue(cache, member, members, value));

  const restoration = useAction(async () => {
    const [ownEdit] = planValueRestoration(records, value, clock.getTime());
    const fieldLines = describeFields(ownEdit?.fields ?? {}).map(
      ({ label, text }) => `${label}: ${getExcerpt(text)}`,
    );
    const question = {
      title: t('history.restoreTitle'),
      message: [...fieldLines, ...describeEffects(formatter, records, value)].join('\n'),
      confirmLabel: t('trash.restore'),
      isDestructive: false,
    };
    if (!(await confirm(question))) return;
    // Planned again, because a pull may have changed the case while the question was open.
    await saveEdits(planValueRestoration(records, value, clock.getTime()));
    showToast(t('history.restored'));
  });
  return canRestore && !isReadOnly ? restoration.start : undefined;
}
