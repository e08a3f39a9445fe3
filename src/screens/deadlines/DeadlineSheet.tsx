import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecord, useSaveEdits } from '../../hooks/useRecords';
import { describeCaseWithCourt, describeDeadline } from '../../i18n/litigationDescriptions';
import { showToast } from '../../utils/toast';
import { DeadlineFormSheet } from './DeadlineFormSheet';
import { DeadlineDisclaimer, DeadlineSummary } from './DeadlineSummary';

/** Shows a saved deadline, and marks it done. */
export function DeadlineSheet({
  deadlineId,
  onClose,
}: {
  deadlineId: string;
  onClose: () => void;
}): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const isOnCaseScreen = useRoute().name === 'CaseDetail';
  const canEdit = !useIsReadOnly();
  const saveEdits = useSaveEdits();
  const deadline = useRecord('deadlines', deadlineId);
  const courtCase = useRecord('cases', deadline?.caseId);
  const [isEditing, setIsEditing] = useState(false);

  const saveDone = (done: boolean): Promise<void> =>
    saveEdits([{ resource: 'deadlines', id: deadlineId, fields: { done } }]);
  const reopening = useAction(() => saveDone(false));
  const completion = useAction(async () => {
    await saveDone(true);
    onClose();
    showToast(t('deadlines.markedDone'), { label: t('common.undo'), onPress: reopening.start });
  });

  if (deadline === undefined || courtCase === undefined) return null;
  if (isEditing) return <DeadlineFormSheet caseId={courtCase.id} deadlineId={deadlineId} onClose={onClose} />;

  const openCase = (): void => {
    onClose();
    navigation.navigate('CaseDetail', { caseId: courtCase.id });
  };

  return (
    <BottomSheet
      title={describeDeadline(formatter, deadline.ruleId)}
      subtitle={describeCaseWithCourt(formatter, courtCase)}
      onClose={onClose}
      footer={
        canEdit && (
          <Button
            label={t(deadline.done ? 'deadlines.reopen' : 'deadlines.markDone')}
            onPress={deadline.done ? reopening.start : completion.start}
          />
        )
      }
    >
      <DeadlineSummary terms={deadline} />
      <DeadlineDisclaimer />
      <EqualColumns gap="sm">
        {canEdit && (
          <Button variant="tinted" label={t('deadlines.edit')} onPress={() => setIsEditing(true)} />
        )}
        {!isOnCaseScreen && <Button variant="tinted" label={t('deadlines.openCase')} onPress={openCase} />}
      </EqualColumns>
    </BottomSheet>
  );
}
