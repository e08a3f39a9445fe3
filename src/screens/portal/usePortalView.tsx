import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalSnapshot, usePortalSync } from '../../hooks/usePortalStores';
import type { PortalViewProps } from './portalViewProps';

function PortalSyncBanner(): ReactElement | null {
  const { t } = useFormatter();
  const { failure } = usePortalSync();
  if (failure === null) return null;
  const message = failure === 'offline' ? t('sync.offline', { count: 0 }) : t(`sync.failures.${failure}`);
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
}

/** Binds the portal's views to the signed-in client. */
export function usePortalView(): PortalViewProps {
  const navigation = useNavigation();
  return {
    snapshot: usePortalSnapshot(),
    onOpenCase: (caseId) => navigation.navigate('PortalCase', { caseId }),
    onOpenDocument: (documentId) => navigation.navigate('PortalDocument', { documentId }),
    banners: <PortalSyncBanner />,
  };
}
