import {
  CLASSIFICATIONS,
  COURT_KINDS,
  COURT_LEVELS,
  COURTS,
  findCourt,
  getDefaultYearKind,
  YEAR_KINDS,
} from '@dosseh/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipField } from '../../components/form/ChipField';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { EqualColumns } from '../../components/Layout';
import { AS_USER_INPUT } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { listUsedCourts } from '../../stores/selectors/courtSelectors';
import type { PickerOption } from '../../stores/selectors/optionSources';
import type { CaseForm } from './caseForm';

const CLASSIFICATION_OPTIONS = CLASSIFICATIONS.map((name) => ({ id: name, label: name }));

/** Returns the courts of the office's latest cases, custom ones included, and then the directory. */
function useCourtOptions(): PickerOption[] {
  const usedCourts = useRecords(listUsedCourts);
  return useMemo(() => {
    const names = new Set([...usedCourts, ...COURTS.map(({ name }) => name)]);
    return [...names].map((name) => ({ id: name, label: name }));
  }, [usedCourts]);
}

/** Where the case is heard and how it is cited. */
export function CourtFields({ form }: { form: CaseForm }): ReactElement {
  const { t } = useFormatter();
  const { control, setValue } = form;
  const courtOptions = useCourtOptions();
  const courtName = useWatch({ control, name: 'court' });
  const isCustomCourt = courtName !== '' && findCourt(courtName) === undefined;

  function applyCourt(name: string | null): void {
    const court = findCourt(name ?? '');
    if (court === undefined) return;
    setValue('level', court.level, AS_USER_INPUT);
    setValue('courtKind', court.kind, AS_USER_INPUT);
    setValue('yearKind', getDefaultYearKind(court), AS_USER_INPUT);
  }

  return (
    <>
      <PickerField
        control={control}
        name="court"
        label={t('fieldLabels.court')}
        icon="business-outline"
        options={courtOptions}
        allowsCustomValue
        onPicked={applyCourt}
      />
      <ChipField
        control={control}
        name="level"
        label={t('fieldLabels.level')}
        options={COURT_LEVELS.map((value) => ({ value, label: t(`cases.levels.${value}`) }))}
      />
      {isCustomCourt && (
        <ChipField
          control={control}
          name="courtKind"
          label={t('fieldLabels.courtKind')}
          options={COURT_KINDS.map((value) => ({ value, label: t(`cases.courtKinds.${value}`) }))}
        />
      )}
      <EqualColumns>
        <TextField
          control={control}
          name="caseNumber"
          kind="integer"
          label={t('fieldLabels.caseNumber')}
          hint={t('cases.numberHint')}
        />
        <TextField control={control} name="caseYear" kind="integer" label={t('fieldLabels.caseYear')} />
      </EqualColumns>
      <ChipField
        control={control}
        name="yearKind"
        label={t('fieldLabels.yearKind')}
        options={YEAR_KINDS.map((value) => ({ value, label: t(`cases.yearKinds.${value}`) }))}
      />
      <PickerField
        control={control}
        name="classification"
        label={t('fieldLabels.classification')}
        icon="pricetag-outline"
        options={CLASSIFICATION_OPTIONS}
        allowsCustomValue
        isClearable
      />
      <TextField control={control} name="circuit" label={t('fieldLabels.circuit')} />
    </>
  );
}
