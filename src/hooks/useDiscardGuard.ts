import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useAction } from './useAction';
import { useConfirmDiscard } from './useConfirm';

/** Asks before the screen closes while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const discarding = useAction(async (action: NavigationAction) => {
    if (await confirmDiscard()) navigation.dispatch(action);
  });
  usePreventRemove(isDirty, ({ data }) => discarding.start(data.action));
}
