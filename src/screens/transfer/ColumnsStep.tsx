import { IMPORT_FIELDS, type SheetMapping, type SheetPreview } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PickerSheet } from '../../components/PickerSheet';
import { Pill } from '../../components/Pill';
import { ScreenContent } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../hooks/useFormatter';

const IGNORED_ID = 'ignored';

interface SheetColumnsProps {
  sheet: SheetPreview;
  onChange: (mapping: SheetMapping) => void;
}

function SheetColumns({
  sheet: { name, rowCount, columns, mapping },
  onChange,
}: SheetColumnsProps): ReactElement {
  const { t } = useFormatter();
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  // Only a sheet with no known header can be one that starts with data.
  const [mayLackHeader] = useState(!mapping.hasHeaderRow || mapping.fields.every((field) => field === null));
  const getTitle = (columnIndex: number): string =>
    (mapping.hasHeaderRow && columns[columnIndex]?.header) ||
    t('transfer.column', { letter: columns[columnIndex]?.letter ?? '' });

  /** A field belongs to one column, so it leaves the column that had it. */
  function assignField(id: string): void {
    const pickedField = IMPORT_FIELDS.find((field) => field === id) ?? null;
    const otherFields = mapping.fields.map((field) => (field === pickedField ? null : field));
    onChange({
      ...mapping,
      fields: otherFields.map((field, index) => (index === pickedIndex ? pickedField : field)),
    });
  }

  function renderColumn(
    { letter, header, example }: SheetPreview['columns'][number],
    columnIndex: number,
  ): ReactElement | null {
    const field = mapping.fields[columnIndex] ?? null;
    if (header === '' && example === '') return null;
    return (
      <ListRow
        key={letter}
        title={getTitle(columnIndex)}
        subtitle={example}
        trailing={
          field === null ? (
            <Pill label={t('transfer.ignoredColumn')} tone="warning" />
          ) : (
            <Pill label={t(`transfer.fields.${field}`)} tone="primary" />
          )
        }
        onPress={() => setPickedIndex(columnIndex)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={name || t('transfer.csvSheet')}
          subtitle={t('transfer.rowCount', { count: rowCount })}
          value={mapping.isIncluded}
          onChange={(isIncluded) => onChange({ ...mapping, isIncluded })}
        />
        {mapping.isIncluded && mayLackHeader && (
          <SwitchRow
            title={t('transfer.hasHeaderRow')}
            value={mapping.hasHeaderRow}
            onChange={(hasHeaderRow) => onChange({ ...mapping, hasHeaderRow })}
          />
        )}
        {mapping.isIncluded && columns.map(renderColumn)}
      </RowGroup>
      {pickedIndex !== null && (
        <PickerSheet
          title={getTitle(pickedIndex)}
          options={[
            { id: IGNORED_ID, label: t('transfer.ignoredColumn') },
            ...IMPORT_FIELDS.map((field) => ({ id: field, label: t(`transfer.fields.${field}`) })),
          ]}
          selectedId={mapping.fields[pickedIndex] ?? IGNORED_ID}
          onPick={assignField}
          onClose={() => setPickedIndex(null)}
        />
      )}
    </>
  );
}

interface ColumnsStepProps {
  initialSheets: readonly SheetPreview[];
  onConfirm: (mappings: SheetMapping[]) => void;
}

export function ColumnsStep({ initialSheets, onConfirm }: ColumnsStepProps): ReactElement {
  const { t } = useFormatter();
  const [sheets, setSheets] = useState(initialSheets);
  return (
    <>
      <ScreenContent>
        <SectionHeader title={t('transfer.columnsTitle')} />
        <AppText size="xs" color="textSecondary">
          {t('transfer.columnsHint')}
        </AppText>
        {sheets.map((sheet) => (
          <SheetColumns
            key={sheet.name}
            sheet={sheet}
            onChange={(mapping) =>
              setSheets(sheets.map((other) => (other === sheet ? { ...sheet, mapping } : other)))
            }
          />
        ))}
      </ScreenContent>
      <BottomBar hasBorder>
        <Button
          label={t('transfer.showPreview')}
          onPress={() => onConfirm(sheets.map(({ mapping }) => mapping))}
        />
      </BottomBar>
    </>
  );
}
