import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FieldFrame } from '../../components/form/Field';
import { AppTextInput, InputBox } from '../../components/form/InputBox';
import { Picker } from '../../components/form/PickerField';
import { Column } from '../../components/Layout';
import type { FilledForm } from '../../hooks/useFilledForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useCaseOptions, useClientOptions } from '../../hooks/usePickerOptions';
import { useRecords } from '../../hooks/useRecords';

export function SubjectPickers({
  filledForm: { subject, changeSubject },
}: {
  filledForm: FilledForm;
}): ReactElement {
  const { t } = useFormatter();
  const clientOptions = useClientOptions();
  const caseOptions = useCaseOptions(subject.clientId);
  const caseCount = useRecords((records) =>
    subject.clientId === null
      ? records.countRecords('cases')
      : records.listChildren('cases', 'clientId', subject.clientId).length,
  );
  return (
    <>
      <Picker
        label={t('fieldLabels.clientId')}
        icon="person-outline"
        options={clientOptions}
        isClearable
        value={subject.clientId}
        onChange={(clientId) =>
          changeSubject(clientId === subject.clientId ? subject : { clientId, caseId: null })
        }
      />
      {caseCount > 0 && (
        <Picker
          label={t('fieldLabels.caseId')}
          icon="briefcase-outline"
          options={caseOptions}
          isClearable
          value={subject.caseId}
          onChange={(caseId) => changeSubject({ ...subject, caseId })}
        />
      )}
    </>
  );
}

export function MissingValueFields({
  filledForm: { missingNames, getAnswer, setAnswer },
}: {
  filledForm: FilledForm;
}): ReactElement {
  const { t } = useFormatter();
  if (missingNames.length === 0)
    return <Banner tone="success" icon="checkmark-circle-outline" message={t('templates.nothingMissing')} />;
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" size="md" weight="bold">
          {t('templates.missingCount', { count: missingNames.length })}
        </AppText>
        <AppText size="xs" color="textSecondary">
          {t('templates.missingHint')}
        </AppText>
      </Column>
      {missingNames.map((name) => (
        <FieldFrame key={name} label={name}>
          <InputBox>
            <AppTextInput
              multiline
              aria-label={name}
              value={getAnswer(name)}
              onChangeText={(answer) => setAnswer(name, answer)}
            />
          </InputBox>
        </FieldFrame>
      ))}
    </>
  );
}
