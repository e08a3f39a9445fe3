import { CAPACITIES, getCapacityTerm } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipField } from '../../components/form/ChipField';
import { TextField } from '../../components/form/TextField';
import { useServices } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { LitigantConflictWarning } from '../conflicts/LitigantConflictWarning';
import type { CaseForm } from './caseForm';

/** The client's capacity and the other litigants. */
export function PartyFields({ form: { control } }: { form: CaseForm }): ReactElement {
  const { t } = useFormatter();
  const { createId } = useServices();
  const litigants = useFieldArray({ control, name: 'litigants' });
  const [level, classification, clientCapacity] = useWatch({
    control,
    name: ['level', 'classification', 'clientCapacity'],
  });
  const capacityOptions = CAPACITIES.map((value) => ({
    value,
    label: getCapacityTerm(value, { level, classification: classification ?? '' }),
  }));

  function addLitigant(): void {
    litigants.append({
      litigantId: createId(),
      name: '',
      capacity: clientCapacity === 'defendant' ? 'plaintiff' : 'defendant',
    });
  }

  return (
    <>
      <ChipField
        control={control}
        name="clientCapacity"
        label={t('fieldLabels.clientCapacity')}
        options={capacityOptions}
      />
      {litigants.fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`litigants.${index}.name`}
            label={t('cases.litigantName', { number: index + 1 })}
          />
          <LitigantConflictWarning control={control} index={index} />
          <ChipField
            control={control}
            name={`litigants.${index}.capacity`}
            label={t('fieldLabels.capacity')}
            options={capacityOptions}
          />
          <Button
            variant="text"
            icon="trash-outline"
            label={t('cases.removeLitigant', { number: index + 1 })}
            onPress={() => litigants.remove(index)}
          />
        </Card>
      ))}
      <Button
        variant="tinted"
        icon="person-add-outline"
        label={t('cases.addLitigant')}
        onPress={addLitigant}
      />
    </>
  );
}
