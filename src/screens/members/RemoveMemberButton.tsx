import type { Member } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeActions } from '../../hooks/useOfficeActions';
import { showToast } from '../../utils/toast';

/** Removes an active member or withdraws an invitation, after a confirmation. */
export function RemoveMemberButton({
  member,
  onRemoved,
}: {
  member: Member;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const { removeMember } = useOfficeActions();
  const keyPrefix = member.status === 'invited' ? 'members.withdrawal' : 'members.removal';
  const label = t(`${keyPrefix}.label`);

  const removal = useAction(async () => {
    const title = t(`${keyPrefix}.title`, { name: member.name });
    if (!(await confirm({ title, message: t(`${keyPrefix}.message`), confirmLabel: label }))) return;
    await removeMember(member.uid);
    onRemoved();
    showToast(t(`${keyPrefix}.done`));
  });

  return <Button variant="danger" label={label} isLoading={removal.isRunning} onPress={removal.start} />;
}
