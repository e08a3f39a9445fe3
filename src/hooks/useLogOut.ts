import { useAction } from './useAction';
import { useSessionStore } from './useAppStores';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useOfficeStores } from './useOfficeStores';

/** The returned function logs a member out, after a warning that names what would be lost. */
export function useLogOut(): () => void {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const logOut = useSessionStore((state) => state.logOut);
  const { recordStore } = useOfficeStores();

  function getWarning(): string {
    const { pendingSaveCount: count, rejections } = recordStore.getState();
    if (count > 0) return t('more.logOutWithPendingMessage', { pending: t('sync.pendingCount', { count }) });
    return t(rejections.length > 0 ? 'more.logOutWithRejectedMessage' : 'more.logOutMessage');
  }

  return useAction(async () => {
    if (
      await confirm({ title: t('more.logOut'), message: getWarning(), confirmLabel: t('more.confirmLogOut') })
    )
      await logOut();
  }).start;
}
