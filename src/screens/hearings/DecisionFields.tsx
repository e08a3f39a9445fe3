import { DECISIONS, getDecisionDefinition, type Decision } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow, type Option } from '../../components/Chip';
import { FieldFrame } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { AS_USER_INPUT } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { ResultForm } from './resultForm';

interface ExpandingChipsProps<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  initialCount: number;
  expandLabel: string;
  onChange: (value: Value) => void;
}

function ExpandingChips<Value extends string>({
  options,
  value,
  initialCount,
  expandLabel,
  onChange,
}: ExpandingChipsProps<Value>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOptions = options.filter(
    (option, index) => isExpanded || index < initialCount || option.value === value,
  );
  return (
    <ChipRow>
      {shownOptions.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {shownOptions.length < options.length && (
        <Chip label={expandLabel} isSelected={false} onPress={() => setIsExpanded(true)} />
      )}
    </ChipRow>
  );
}

/** The chips write the start of the result line. Text that the user typed after it stays. */
export function DecisionFields({ form }: { form: ResultForm }): ReactElement {
  const { t } = useFormatter();
  const [decision, result] = useWatch({ control: form.control, name: ['decision', 'result'] });
  const { term = '', details = [] } = decision === null ? {} : getDecisionDefinition(decision);
  const detail = details.findLast((candidate) => result.startsWith(`${term} ${candidate}`));

  function replaceWording(wording: string): void {
    const currentWording = detail === undefined ? term : `${term} ${detail}`;
    const typedText = result.startsWith(currentWording) ? result.slice(currentWording.length) : result;
    form.setValue('result', `${wording} ${typedText.trim()}`.trim(), AS_USER_INPUT);
  }

  function chooseDecision(nextDecision: Decision): void {
    if (nextDecision === decision) return;
    const definition = getDecisionDefinition(nextDecision);
    form.setValue('decision', nextDecision, AS_USER_INPUT);
    replaceWording(definition.term);
    if (!definition.hasNextDate) form.setValue('nextDate', null, AS_USER_INPUT);
  }

  return (
    <>
      <ExpandingChips
        options={DECISIONS.map((value) => ({ value, label: getDecisionDefinition(value).term }))}
        value={decision}
        initialCount={4}
        expandLabel={t('hearings.otherDecisions')}
        onChange={chooseDecision}
      />
      {details.length > 0 && (
        <FieldFrame label={t(decision === 'judgment' ? 'hearings.judgmentKind' : 'hearings.reason')}>
          <ExpandingChips
            options={details.map((value) => ({ value, label: value }))}
            value={detail}
            initialCount={5}
            expandLabel={t('hearings.otherReasons')}
            onChange={(nextDetail) => replaceWording(`${term} ${nextDetail}`)}
          />
        </FieldFrame>
      )}
      <TextField
        control={form.control}
        name="result"
        kind="line"
        label={t('hearings.resultText')}
        hint={t(decision === 'judgment' ? 'hearings.judgmentHint' : 'portalAccess.shownInPortal')}
      />
    </>
  );
}
