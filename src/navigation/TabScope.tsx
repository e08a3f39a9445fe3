import { useNavigationState, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { OfficeStoresContext, useOfficeStores } from '../hooks/useOfficeStores';
import { createPausableStore } from '../stores/pausableStore';

/**
 * Stops a hidden tab from selecting and rendering on each change, and updates it before it is drawn again. The
 * selected tab stays current under a stack screen, because the back gesture uncovers it before it has the focus.
 */
export function TabScope({ children }: { children: ReactNode }): ReactElement {
  const officeStores = useOfficeStores();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const stores = useMemo(
    () => ({ ...officeStores, recordStore: createPausableStore(officeStores.recordStore) }),
    [officeStores],
  );
  useLayoutEffect(() => stores.recordStore.setPaused(!isSelected), [stores, isSelected]);
  return <OfficeStoresContext value={stores}>{children}</OfficeStoresContext>;
}
