import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useSettingsStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';

export function AllHearingsSwitch(): ReactElement {
  const { t } = useFormatter();
  const { reminderStore } = useOfficeStores();
  const value = useSettingsStore((state) => state.settings.remindsOfAllHearings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const update = useAction(async (remindsOfAllHearings: boolean) => {
    updateSettings({ remindsOfAllHearings });
    await reminderStore.getState().reconcileReminders();
  });
  return (
    <SwitchRow
      title={t('notifications.remindOfAllHearings')}
      subtitle={t('notifications.remindOfAllHearingsHint')}
      value={value}
      onChange={update.start}
    />
  );
}
