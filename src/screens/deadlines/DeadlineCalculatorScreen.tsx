import { createDeadlineTerms, type DeadlineTerms } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { DeadlineFields, RuleField } from './DeadlineFields';
import { deadlineFormSchema, getDeadlineFormValues } from './deadlineForm';
import { DeadlineFormSheet } from './DeadlineFormSheet';

export function DeadlineCalculatorScreen(): ReactElement {
  const { t } = useFormatter();
  const today = useToday();
  const [termsToSave, setTermsToSave] = useState<DeadlineTerms | null>(null);
  const form = useAppForm({
    schema: deadlineFormSchema,
    defaultValues: getDeadlineFormValues(createDeadlineTerms('civil_appeal', today)),
    onSubmit: (terms) => Promise.resolve(setTermsToSave(terms)),
  });
  const addToCase = useEditAction(t('deadlines.addToCase'), form.submit);

  return (
    <Screen>
      <Header title={t('deadlines.calculator')} />
      <ScreenContent>
        <RuleField form={form} />
        <DeadlineFields form={form} canOverride={false} />
        {addToCase && <Button variant="outlined" {...addToCase} />}
      </ScreenContent>
      {termsToSave && <DeadlineFormSheet initialTerms={termsToSave} onClose={() => setTermsToSave(null)} />}
    </Screen>
  );
}
