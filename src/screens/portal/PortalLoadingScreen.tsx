import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalSync } from '../../hooks/usePortalStores';
import { FirstSyncView } from '../sync/FirstSyncScreen';
import { usePortalLogOut } from './usePortalLogOut';

export function PortalLoadingScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <FirstSyncView
      title={t('portal.loadingFile')}
      failedTitle={t('common.loadFailed')}
      sync={usePortalSync()}
      onLogOut={usePortalLogOut()}
    />
  );
}
