import { useMemo, type ReactElement, type ReactNode } from 'react';
import { OfficeStoresContext, useOfficeStores, useRecordStore } from '../hooks/useOfficeStores';
import { LoadGate } from '../screens/sync/LoadGate';
import { PreviewHome } from '../screens/sync/PreviewHome';

/** Gives `children` the preview store in place of the record store until the copy has loaded. */
export function PreviewProvider({ children }: { children: ReactNode }): ReactElement {
  const stores = useOfficeStores();
  const isLoaded = useRecordStore((state) => state.isLoaded);
  const visibleStores = useMemo(
    () =>
      isLoaded || stores.previewStore === null ? stores : { ...stores, recordStore: stores.previewStore },
    [isLoaded, stores],
  );
  return <OfficeStoresContext value={visibleStores}>{children}</OfficeStoresContext>;
}

/** The `screenLayout` of every navigator under `PreviewProvider`. No screen mounts on the preview's records. */
export function renderWhenLoaded({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (route.name === 'Tabs') return children;
  return route.name === 'Home' ? <PreviewHome>{children}</PreviewHome> : <LoadGate>{children}</LoadGate>;
}
