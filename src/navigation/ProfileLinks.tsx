import { parseProfileLink } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../hooks/useAppStores';
import { reportError } from '../services/crashReports';

type PendingLink = [uid: string | null, setUid: (uid: string | null) => void];

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds a profile link until a navigator exists, which may be long after the link started the app. */
export function ProfileLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const pendingLink = useState<string | null>(null);
  const [, setUid] = pendingLink;

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const uid = parseProfileLink(url ?? '');
      if (uid !== null) setUid(uid);
    }
    services.appLinks.getInitialUrl().then(receiveUrl, (error: unknown) => reportError(services, error));
    return services.appLinks.watchUrls(receiveUrl);
  }, [services, setUid]);

  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

function ProfileLinkOpener(): null {
  const pendingLink = use(PendingLinkContext);
  if (pendingLink === null) throw new Error('ProfileLinkOpener requires a ProfileLinkProvider ancestor');
  const [pendingUid, setUid] = pendingLink;
  // Null in the first render, because a mounting navigator overwrites its children's navigation.
  const uid = useDeferredValue(pendingUid, null);
  const navigation = useNavigation();

  useEffect(() => {
    if (uid === null) return;
    setUid(null);
    navigation.navigate('PublicProfile', { uid });
  }, [uid, setUid, navigation]);
  return null;
}

/** The `layout` of each stack that has the `PublicProfile` screen. */
export function renderWithProfileLinks({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <ProfileLinkOpener />
    </>
  );
}
