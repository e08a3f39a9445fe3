import type { DeadlineTerms } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { describeDeadline } from '../../i18n/litigationDescriptions';
import { DeadlineFields } from '../deadlines/DeadlineFields';
import { deadlineFormSchema, getDeadlineFormValues, pickDeadlineTerms } from '../deadlines/deadlineForm';
import { DeadlineDisclaimer, DeadlineSummary } from '../deadlines/DeadlineSummary';
import type { DeadlineChoice } from './deadlineChoices';
import type { DeadlineChoices } from './useDeadlineChoices';

interface TermsSheetProps {
  terms: DeadlineTerms;
  onChange: (terms: DeadlineTerms) => void;
  onClose: () => void;
}

function TermsSheet({ terms, onChange, onClose }: TermsSheetProps): ReactElement {
  const formatter = useFormatter();
  const form = useAppForm({
    schema: deadlineFormSchema,
    defaultValues: getDeadlineFormValues(terms),
    onSubmit: (values) => Promise.resolve(onChange(pickDeadlineTerms(values))),
  });
  return (
    <FormSheet
      title={describeDeadline(formatter, terms.ruleId)}
      form={form}
      submitLabel={formatter.t('deadlines.confirmProposal')}
      onClose={onClose}
    >
      <DeadlineFields form={form} />
    </FormSheet>
  );
}

function Proposal({
  choice: { terms, isAccepted },
  onChange,
}: {
  choice: DeadlineChoice;
  onChange: (choice: DeadlineChoice) => void;
}): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <>
      <SwitchRow
        title={describeDeadline(formatter, terms.ruleId)}
        subtitle={t('deadlines.runsFrom', { trigger: t(`deadlines.triggers.${terms.ruleId}`) })}
        value={isAccepted}
        onChange={(value) => onChange({ terms, isAccepted: value })}
      />
      {isAccepted && <DeadlineSummary terms={terms} />}
      {isAccepted && (
        <Button variant="text" label={t('deadlines.adjustProposal')} onPress={() => setIsAdjusting(true)} />
      )}
      {isAdjusting && (
        <TermsSheet
          terms={terms}
          onChange={(nextTerms) => onChange({ terms: nextTerms, isAccepted })}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </>
  );
}

export function DeadlineProposalFields({ choices, exclusion, setChoice }: DeadlineChoices): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      {exclusion !== null && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t(`deadlines.exclusions.${exclusion}`)}
        />
      )}
      {choices.length > 0 && (
        <FieldFrame label={t('deadlines.proposals')}>
          {choices.map((choice) => (
            <Proposal key={choice.terms.ruleId} choice={choice} onChange={setChoice} />
          ))}
          <DeadlineDisclaimer />
        </FieldFrame>
      )}
    </>
  );
}
