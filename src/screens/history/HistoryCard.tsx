import type { HistoryEntry } from '@dosseh/domain';
import { memo, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RESOURCE_ICONS } from '../../components/resourceIcons';
import { useFieldDescriptions } from '../../hooks/useFieldDescriptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { formatRecordTitle } from '../../i18n/recordTitles';
import { RestoreRecordButton } from '../trash/RestoreRecordButton';
import { FieldChangeRows } from './FieldChangeRows';

interface HistoryCardProps {
  entry: HistoryEntry;
  /** Whether the entry is about a child of the case, which the card then names. */
  isChild: boolean;
}

export const HistoryCard = memo(function HistoryCard({ entry, isChild }: HistoryCardProps): ReactElement {
  const { kind, resource, recordId, uid, changedAt } = entry;
  const formatter = useFormatter();
  const { t, formatDateTime } = formatter;
  const describeFields = useFieldDescriptions();
  const author = useOffice().members.find((member) => member.uid === uid);
  const record = useRecords((records) => records.getStoredRecord(resource, recordId));
  const [isExpanded, setIsExpanded] = useState(kind !== 'creation' && kind !== 'import');
  const recordKey = { resource, id: recordId };
  const rows = entry.changes
    .filter(({ field }) => field !== 'caseId')
    .flatMap((change) =>
      describeFields({ [change.field]: null }).map(({ label }) => (
        <FieldChangeRows key={change.field} recordKey={recordKey} label={label} change={change} />
      )),
    );

  return (
    <Card>
      <ListRow
        icon={RESOURCE_ICONS[resource]}
        tone={kind === 'deletion' ? 'error' : 'primary'}
        title={t(`history.kinds.${kind}`, { resource: t(`resourceLabels.${resource}`) })}
        subtitle={joinValues(author?.name || t('common.formerMember'), formatDateTime(changedAt))}
        trailing={
          !isExpanded &&
          rows.length > 0 && (
            <Button variant="text" label={t('history.showValues')} onPress={() => setIsExpanded(true)} />
          )
        }
      />
      {isChild && <AppText color="textSecondary">{formatRecordTitle(formatter, resource, record)}</AppText>}
      {isExpanded && rows.length > 0 && <Divider />}
      {isExpanded && rows}
      {kind === 'deletion' && record !== undefined && record.deletedAt !== null && (
        <RestoreRecordButton {...recordKey} />
      )}
    </Card>
  );
});
