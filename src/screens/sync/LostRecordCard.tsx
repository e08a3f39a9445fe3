import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { formatRecordTitle } from '../../i18n/recordTitles';
import type { LostRecord } from '../../services/sync/lostRecords';
import { useChangeText } from './useChangeText';

/** A record that the restored server lacks, or the fields of one that the restore reverted. */
export function LostRecordCard({ record }: { record: LostRecord }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { resource, id, fields, canResend } = record;
  const restored = useRecords((records) => records.getStoredRecord(resource, id));
  const filledEntries = Object.entries(fields).filter(([, value]) => value !== null && value !== '');
  const caseField = restored &&
    'caseId' in restored &&
    restored.caseId !== null && { caseId: restored.caseId };
  const changeText = useChangeText(
    restored ? { ...caseField, ...fields } : Object.fromEntries(filledEntries),
  );

  return (
    <Card>
      <AppText weight="bold">
        {joinValues(
          t(`resourceLabels.${resource}`),
          restored && formatRecordTitle(formatter, resource, restored),
        )}
      </AppText>
      <AppText selectable size="xs">
        {changeText}
      </AppText>
      {!canResend && (
        <Banner
          tone="warning"
          message={t(resource === 'documents' ? 'sync.lost.document' : 'sync.lost.clientMessage')}
        />
      )}
    </Card>
  );
}
