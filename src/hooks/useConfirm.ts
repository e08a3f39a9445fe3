import type { Confirmation } from '../services/native/dialogs';
import { useServices } from './useAppStores';
import { useFormatter } from './useFormatter';

type ConfirmationRequest = Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> & Partial<Confirmation>;

/** The returned function asks before an action, which is destructive unless stated otherwise. */
export function useConfirm(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useFormatter();
  return (request) =>
    dialogs.askConfirmation({ cancelLabel: t('common.cancel'), isDestructive: true, ...request });
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useFormatter();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
}
