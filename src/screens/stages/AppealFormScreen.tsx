import {
  assignAppealCapacities,
  getCapacityTerm,
  getProceeding,
  suggestNextStage,
  type Appellant,
  type Case,
} from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRecordCache, useRecords, useSaveEdits } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import type { ScreenProps } from '../../navigation/routes';
import { listLitigants } from '../../stores/selectors/caseSelectors';
import { caseFormSchema, getCaseFormValues } from '../cases/caseForm';
import { CourtFields } from '../cases/CourtFields';
import { planAppealEdits } from './appealEdits';

function AppealForm({
  previous,
  onCreated,
}: {
  previous: Case;
  onCreated: (caseId: string) => void;
}): ReactElement {
  const { clientId, clientCapacity, assignedUids } = previous;
  const formatter = useFormatter();
  const { t } = formatter;
  const records = useRecordCache();
  const saveEdits = useSaveEdits();
  const client = useRecord('clients', clientId);
  const [appellant, setAppellant] = useState<Appellant>('client');
  const [createdCaseId, setCreatedCaseId] = useState('');
  const litigants = useRecords((cache) => listLitigants(cache, previous.id));

  const form = useAppForm({
    schema: caseFormSchema,
    defaultValues: getCaseFormValues(
      { original: undefined, litigants: [] },
      { clientId, assignedUids, ...suggestNextStage(previous) },
    ),
    onSubmit: async (values) => {
      const { caseId, edits } = planAppealEdits(records, previous, appellant, values);
      await saveEdits(edits);
      setCreatedCaseId(caseId);
    },
  });
  const [level, classification] = useWatch({ control: form.control, name: ['level', 'classification'] });
  const stage = { level, classification: classification ?? '' };
  const next = assignAppealCapacities({ clientCapacity, litigants }, stage, appellant);
  const parties = [
    { id: clientId, name: client?.name ?? '', capacity: next.clientCapacity },
    ...next.litigants,
  ];

  return (
    <FormScreen
      title={t('stages.fileAppeal')}
      subtitle={describeCase(formatter, previous)}
      form={form}
      submitLabel={t('stages.create')}
      onSubmitted={() => onCreated(createdCaseId)}
    >
      {getProceeding(stage) !== 'criminal' && (
        <FieldFrame label={t('stages.appellant')}>
          <SegmentedControl
            options={[
              { value: 'client', label: t('fieldLabels.clientId') },
              { value: 'opponent', label: t('cases.opponent') },
            ]}
            value={appellant}
            onChange={setAppellant}
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('stages.parties')}>
        <RowGroup>
          {parties.map(({ id, name, capacity }) => (
            <ListRow
              key={id}
              title={name}
              trailing={<Pill tone="primary" label={getCapacityTerm(capacity, stage)} />}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      <CourtFields form={form} />
      <Banner tone="info" icon="alarm-outline" message={t('stages.deadlineHint')} />
    </FormScreen>
  );
}

/** Creates the next stage of a case, with the same parties in their new capacities. */
export function AppealFormScreen({ route, navigation }: ScreenProps<'AppealForm'>): ReactElement {
  const previous = useRecord('cases', route.params.caseId);
  if (previous === undefined) return <MissingRecord />;
  return (
    <AppealForm previous={previous} onCreated={(caseId) => navigation.replace('CaseDetail', { caseId })} />
  );
}
