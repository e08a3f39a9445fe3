import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useUnlockPrompt } from '../../hooks/useAppLock';
import { useServices, useSettingsStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { showErrorToast } from '../../utils/toast';

export function AppLockRow(): ReactElement {
  const { t } = useFormatter();
  const { screenLock } = useServices();
  const showUnlockPrompt = useUnlockPrompt();
  const { settings, updateSettings } = useSettingsStore((state) => state);

  const toggling = useAction(async (isAppLockEnabled: boolean) => {
    const isEnrolled = await screenLock.isEnrolled();
    if (isAppLockEnabled && !isEnrolled) showErrorToast(t('security.screenLockRequired'));
    else if (!isEnrolled || (await showUnlockPrompt())) updateSettings({ isAppLockEnabled });
  });

  return (
    <SwitchRow
      title={t('security.appLock')}
      subtitle={t('security.appLockHint')}
      value={settings.isAppLockEnabled}
      onChange={toggling.start}
    />
  );
}
