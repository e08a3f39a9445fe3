import { IMPORTED_RESOURCES, sumRecordCounts, type ImportPreview } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EqualColumns, Expanded, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordCache } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { describeCase, describeCourt } from '../../i18n/recordDescriptions';
import type { LabeledAction } from '../../utils/toast';
import { describeCounts } from './describeCounts';

function NewCounts({ preview }: { preview: ImportPreview }): ReactElement {
  const { t, formatNumber } = useFormatter();
  const cells = IMPORTED_RESOURCES.map((resource) => (
    <Expanded key={resource} accessible>
      <AppText size="xl" weight="bold" color="primary" isCentered>
        {formatNumber(preview.newCounts[resource])}
      </AppText>
      <AppText size="xs" color="textSecondary" isCentered>
        {t(`transfer.resources.${resource}`)}
      </AppText>
    </Expanded>
  ));
  return (
    <Card>
      <EqualColumns>
        <Row>{cells.slice(0, 2)}</Row>
        <Row>{cells.slice(2)}</Row>
      </EqualColumns>
    </Card>
  );
}

/** One client with their cases and hearings, as the server read them. */
function ClientPreview({ clientId, preview }: { clientId: string; preview: ImportPreview }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDateTime, formatDigits, formatMobile } = formatter;
  const records = useRecordCache();
  const fileClient = preview.clients.find(({ id }) => id === clientId);
  const client = fileClient ?? records.getStoredRecord('clients', clientId);
  const existingPill = <Pill label={t('transfer.existing')} tone="info" />;
  const describeHearings = (caseId: string): string[] =>
    preview.hearings
      .filter((hearing) => hearing.caseId === caseId)
      .map(({ dateTime }) =>
        t('transfer.hearingOn', { date: formatDateTime(dateTime, { hasWeekday: true }) }),
      );
  return (
    <RowGroup>
      {client && (
        <ListRow
          icon="person-outline"
          title={client.name}
          subtitle={joinValues(client.mobile && formatMobile(client.mobile), formatDigits(client.nationalId))}
          trailing={!fileClient?.isNew && existingPill}
        />
      )}
      {preview.cases
        .filter((courtCase) => courtCase.clientId === clientId)
        .map((courtCase) => (
          <ListRow
            key={courtCase.id}
            icon="briefcase-outline"
            title={describeCase(formatter, courtCase)}
            subtitle={[describeCourt(formatter, courtCase), ...describeHearings(courtCase.id)].join('\n')}
            trailing={!courtCase.isNew && existingPill}
          />
        ))}
    </RowGroup>
  );
}

interface PreviewStepProps {
  preview: ImportPreview;
  /** Why the last attempt to import failed. */
  failure: string | null;
  backAction: LabeledAction;
  pickAction: LabeledAction;
  onImport: () => void;
}

export function PreviewStep({
  preview,
  failure,
  backAction,
  pickAction,
  onImport,
}: PreviewStepProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const existingRecords = describeCounts(formatter, preview.existingCounts);
  const hasNewRecords = sumRecordCounts(preview.newCounts) > 0;
  const clientIds = new Set([
    ...preview.clients.map(({ id }) => id),
    ...preview.cases.map(({ clientId }) => clientId),
  ]);
  return (
    <>
      <ScreenList
        items={hasNewRecords ? Array.from(clientIds, (id) => ({ id })) : []}
        renderItem={({ id }) => <ClientPreview clientId={id} preview={preview} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('transfer.nothingNew')}
            message={t('transfer.nothingNewHint')}
          />
        }
      >
        {failure !== null && <Banner tone="error" message={`${failure} ${t('transfer.retryHint')}`} />}
        <SectionHeader title={t('transfer.previewTitle')} action={backAction} />
        {hasNewRecords && <NewCounts preview={preview} />}
        {existingRecords !== '' && (
          <Banner
            tone="info"
            icon="information-circle-outline"
            message={t('transfer.alreadyStored', { counts: existingRecords })}
          />
        )}
        {hasNewRecords && <SectionHeader title={t('transfer.firstRecords')} />}
      </ScreenList>
      <BottomBar hasBorder>
        {hasNewRecords ? (
          <Button label={t('transfer.confirmImport')} onPress={onImport} />
        ) : (
          <Button {...pickAction} />
        )}
      </BottomBar>
    </>
  );
}
