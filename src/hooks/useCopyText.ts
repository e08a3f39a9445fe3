import { showToast } from '../utils/toast';
import { useAction } from './useAction';
import { useServices } from './useAppStores';
import { useFormatter } from './useFormatter';

export function useCopyText(): (text: string) => void {
  const { systemActions } = useServices();
  const { t } = useFormatter();
  return useAction(async (text: string) => {
    await systemActions.copyText(text);
    showToast(t('common.copied'));
  }).start;
}
