import { useAction } from '../../hooks/useAction';
import { useSessionStore } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalStore } from '../../hooks/usePortalStores';

export function usePortalLogOut(): () => void {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const logOut = useSessionStore((state) => state.logOut);
  const hasUnsentMessages = usePortalStore((state) => state.unsentMessages.length > 0);
  const message = t(hasUnsentMessages ? 'portal.logOutWithUnsentMessage' : 'portal.logOutMessage');
  return useAction(async () => {
    if (await confirm({ title: t('more.logOut'), message, confirmLabel: t('more.confirmLogOut') }))
      await logOut();
  }).start;
}
