import {
  CAPACITY_LABELS,
  CASE_STATUS_LABELS,
  COURT_KIND_LABELS,
  COURT_LEVEL_LABELS,
  YEAR_KIND_LABELS,
  type ImportField,
  type ImportPreview,
  type RowError,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, SpreadRow } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValues } from '../../i18n/formatter';
import type { LabeledAction } from '../../utils/toast';

const FIELD_CHOICES: Partial<Record<ImportField, Record<string, string>>> = {
  status: CASE_STATUS_LABELS,
  level: COURT_LEVEL_LABELS,
  courtKind: COURT_KIND_LABELS,
  yearKind: YEAR_KIND_LABELS,
  clientCapacity: CAPACITY_LABELS,
  opponentCapacity: CAPACITY_LABELS,
};

function RowErrorCard({
  error: { sheet, rowNumber, code, field, column, value },
}: {
  error: RowError;
}): ReactElement {
  const { t } = useFormatter();
  const columnName = column || (field && t(`transfer.fields.${field}`));
  const choices = joinValues(...Object.values((field && FIELD_CHOICES[field]) ?? {}));
  return (
    <Card>
      <Column gap="xs" accessible>
        <SpreadRow>
          <AppText weight="bold">
            {joinValues(sheet, t('transfer.row', { number: rowNumber }), columnName)}
          </AppText>
          {value !== '' && <Pill label={value} tone="error" />}
        </SpreadRow>
        <AppText size="xs" color="textSecondary">
          {t(`transfer.rowErrors.${code}`, { choices })}
        </AppText>
      </Column>
    </Card>
  );
}

interface ErrorsStepProps {
  preview: ImportPreview;
  backAction: LabeledAction;
  pickAction: LabeledAction;
}

export function ErrorsStep({
  preview: { errors, errorCount },
  backAction,
  pickAction,
}: ErrorsStepProps): ReactElement {
  const { t } = useFormatter();
  const unlistedCount = errorCount - errors.length;
  return (
    <>
      <ScreenList
        items={errors.map((error, index) => ({ id: String(index), error }))}
        renderItem={({ error }) => <RowErrorCard error={error} />}
        emptyState={null}
        footer={
          unlistedCount > 0 && (
            <AppText color="textMuted">
              {t('transfer.moreErrors', { errors: t('transfer.errorCount', { count: unlistedCount }) })}
            </AppText>
          )
        }
      >
        <SectionHeader title={t('transfer.errorCount', { count: errorCount })} action={backAction} />
        <Banner tone="error" message={t('transfer.errorsHint')} />
      </ScreenList>
      <BottomBar hasBorder>
        <Button {...pickAction} />
      </BottomBar>
    </>
  );
}
