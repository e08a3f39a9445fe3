import { joinValues } from '../i18n/formatter';
import { useAction } from './useAction';
import { useSessionStore } from './useAppStores';
import { useConfirm } from './useConfirm';
import { useUnsentDocumentCount } from './useDocuments';
import { useFormatter } from './useFormatter';
import { useOfficeStores } from './useOfficeStores';

/** The returned function logs a member out, after a warning that names what would be lost. */
export function useLogOut(): () => void {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const logOut = useSessionStore((state) => state.logOut);
  const { recordStore } = useOfficeStores();
  const documentCount = useUnsentDocumentCount();

  function getWarning(): string {
    const { pendingSaveCount: count, rejections, lostRecords } = recordStore.getState();
    const pending = joinValues(
      count > 0 && t('sync.pendingCount', { count }),
      documentCount > 0 && t('documents.unsentCount', { count: documentCount }),
    );
    if (pending !== '') return t('more.logOutWithPendingMessage', { pending });
    return t(
      rejections.length + lostRecords.length > 0 ? 'more.logOutWithRejectedMessage' : 'more.logOutMessage',
    );
  }

  return useAction(async () => {
    if (
      await confirm({ title: t('more.logOut'), message: getWarning(), confirmLabel: t('more.confirmLogOut') })
    )
      await logOut();
  }).start;
}
