import { suggestNextStage, type Case } from '@dosseh/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { describeCaseWithCourt } from '../../i18n/litigationDescriptions';
import { listNextStages, listPreviousStages } from '../../stores/selectors/stageSelectors';

function StageRow({ title, courtCase }: { title: string; courtCase: Case }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="git-branch-outline"
      title={title}
      subtitle={describeCaseWithCourt(useFormatter(), courtCase)}
      onPress={() => navigation.dispatch(StackActions.push('CaseDetail', { caseId: courtCase.id }))}
    />
  );
}

/** Links to the stages before and after a case, and offers an appeal once it is decided. */
export function CaseStages({ courtCase }: { courtCase: Case }): ReactElement | null {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const previousStages = useRecords((records) => listPreviousStages(records, courtCase.id));
  const nextStages = useRecords((records) => listNextStages(records, courtCase.id));
  // Both sides may appeal one judgment, so an appealed case still offers it.
  const isDecided = courtCase.status === 'decided' || courtCase.status === 'appealed';
  const canAppeal = !useIsReadOnly() && isDecided && suggestNextStage(courtCase) !== null;
  if (!canAppeal && previousStages.length + nextStages.length === 0) return null;

  return (
    <RowGroup>
      {previousStages.map((stage) => (
        <StageRow key={stage.id} title={t('stages.previous')} courtCase={stage} />
      ))}
      {nextStages.map((stage) => (
        <StageRow key={stage.id} title={t('stages.next')} courtCase={stage} />
      ))}
      {canAppeal && (
        <ListRow
          icon="arrow-up-circle-outline"
          title={t('stages.fileAppeal')}
          subtitle={t('stages.fileAppealHint')}
          onPress={() => navigation.navigate('AppealForm', { caseId: courtCase.id })}
        />
      )}
    </RowGroup>
  );
}
