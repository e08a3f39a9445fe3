import {
  ABROAD_DISTANCE_DAYS,
  BORDER_DISTANCE_DAYS,
  DEADLINE_RULE_IDS,
  getDeadlineRule,
  getIssueCode,
} from '@dosseh/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { AS_USER_INPUT } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { describeFieldError } from '../../i18n/errorMessages';
import { joinValues } from '../../i18n/formatter';
import { describeArticles, describePeriod } from '../../i18n/litigationDescriptions';
import { deadlineFormSchema, type DeadlineForm } from './deadlineForm';
import { DeadlineDisclaimer, DeadlineSummary } from './DeadlineSummary';

const DISTANCES = [
  { kind: 'none', dayCount: 0 },
  { kind: 'domestic', dayCount: 0 },
  { kind: 'border', dayCount: BORDER_DISTANCE_DAYS },
  { kind: 'abroad', dayCount: ABROAD_DISTANCE_DAYS },
] as const;

function DistanceFields({ form }: { form: DeadlineForm }): ReactElement {
  const { t } = useFormatter();
  const [selectedKind, setSelectedKind] = useState(() => {
    const { distanceDays, kilometers } = form.getValues();
    return (
      DISTANCES.find(({ dayCount }) => kilometers === '' && dayCount === distanceDays)?.kind ?? 'domestic'
    );
  });

  function selectDistance({ kind, dayCount }: (typeof DISTANCES)[number]): void {
    if (kind === selectedKind) return;
    setSelectedKind(kind);
    form.setValue('kilometers', '', AS_USER_INPUT);
    form.setValue('distanceDays', dayCount, AS_USER_INPUT);
  }

  return (
    <>
      <FieldFrame label={t('fieldLabels.distanceDays')}>
        <ChipRow>
          {DISTANCES.map((distance) => (
            <Chip
              key={distance.kind}
              label={t(`deadlines.distances.${distance.kind}`)}
              isSelected={distance.kind === selectedKind}
              onPress={() => selectDistance(distance)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {selectedKind === 'domestic' && (
        <TextField
          control={form.control}
          name="kilometers"
          kind="integer"
          label={t('deadlines.kilometers')}
          suffix={t('deadlines.kilometerUnit')}
        />
      )}
    </>
  );
}

export function RuleField({ form }: { form: DeadlineForm }): ReactElement {
  const formatter = useFormatter();
  const options = useMemo(
    () =>
      DEADLINE_RULE_IDS.map((id) => ({
        id,
        label: formatter.t(`deadlines.names.${id}`),
        description: joinValues(
          describePeriod(formatter, getDeadlineRule(id).period),
          describeArticles(formatter, id),
        ),
      })),
    [formatter],
  );
  return (
    <PickerField
      control={form.control}
      name="ruleId"
      label={formatter.t('fieldLabels.ruleId')}
      icon="alarm-outline"
      options={options}
    />
  );
}

/** The inputs of the count, with its result as they change. */
export function DeadlineFields({
  form,
  canOverride = true,
}: {
  form: DeadlineForm;
  canOverride?: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { control } = form;
  const { data: terms, error } = deadlineFormSchema.safeParse(useWatch({ control }), { error: getIssueCode });
  const ruleId = useWatch({ control, name: 'ruleId' });
  const rule = getDeadlineRule(ruleId);

  return (
    <>
      <DateField
        control={control}
        name="triggerDate"
        label={t('fieldLabels.triggerDate')}
        hint={t(`deadlines.triggers.${ruleId}`)}
      />
      {rule.waitingPeriod?.kind === 'stay' && (
        <DateField
          control={control}
          name="stayEndDate"
          label={t('fieldLabels.stayEndDate')}
          hint={t('deadlines.stayEndHint')}
          isClearable
        />
      )}
      {!rule.excludesDistance && <DistanceFields form={form} />}
      {terms && <DeadlineSummary terms={terms} />}
      {error?.issues[0] && !form.hasFieldErrors && (
        <Banner tone="error" message={describeFieldError(formatter, error.issues[0].message)} />
      )}
      {canOverride && (
        <DateField
          control={control}
          name="overrideDate"
          label={t('fieldLabels.overrideDate')}
          hint={t('deadlines.overrideHint')}
          isClearable
        />
      )}
      <DeadlineDisclaimer />
    </>
  );
}
