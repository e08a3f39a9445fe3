import { FORMATTERS } from '../../i18n/formatter';
import type { AppServices } from '../appServices';

const IDENTIFIER = 'signOut';

/** Tells a user whose session the server ended, possibly while the app is closed, that no new hearing will arrive. */
export async function presentSignOutAlert({
  notifications,
}: Pick<AppServices, 'notifications'>): Promise<void> {
  if ((await notifications.getPermission()) !== 'granted') return;
  const { t } = FORMATTERS.arabic;
  await notifications.presentNotification({
    identifier: IDENTIFIER,
    title: t('notifications.signOutTitle'),
    body: t('notifications.signOutBody'),
    target: { kind: 'app' },
  });
}

export function dismissSignOutAlert({ notifications }: Pick<AppServices, 'notifications'>): Promise<void> {
  return notifications.dismissNotification(IDENTIFIER);
}
