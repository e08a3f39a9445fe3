import type { ImportSummary } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useImportActions } from '../../hooks/useImports';
import { useIsReadOnly } from '../../hooks/useOffice';
import { describeCounts } from './describeCounts';
import { ImportProgress } from './ImportProgress';

export function ImportCard({ summary }: { summary: ImportSummary }): ReactElement {
  const { id, fileName, createdAt, status, counts, progress } = summary;
  const formatter = useFormatter();
  const { t, formatDateTime } = formatter;
  const confirm = useConfirm();
  const isReadOnly = useIsReadOnly();
  const { undoImport } = useImportActions();
  const [keptRecords, setKeptRecords] = useState('');

  const undo = useAction(async () => {
    const request = {
      title: t('transfer.undoTitle'),
      message: t('transfer.undoMessage'),
      confirmLabel: t('transfer.confirmUndo'),
    };
    if (await confirm(request)) setKeptRecords(describeCounts(formatter, (await undoImport(id)).keptCounts));
  });

  const undoButton = status === 'completed' && !isReadOnly && (
    <Button
      variant="tinted"
      label={t('common.undo')}
      accessibilityLabel={t('transfer.undoImport', { fileName })}
      isLoading={undo.isRunning}
      onPress={undo.start}
    />
  );

  return (
    <Card>
      <ListRow
        icon="grid-outline"
        title={fileName}
        subtitle={formatDateTime(createdAt)}
        trailing={status === 'undone' ? <Pill label={t('transfer.undone')} tone="warning" /> : undoButton}
      />
      {status === 'running' ? (
        <ImportProgress progress={progress} />
      ) : (
        <AppText size="xs" color="textSecondary">
          {describeCounts(formatter, counts)}
        </AppText>
      )}
      {keptRecords !== '' && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('transfer.keptAfterUndo', { counts: keptRecords })}
        />
      )}
    </Card>
  );
}
