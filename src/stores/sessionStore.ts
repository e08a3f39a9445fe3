import { isErasureCode, type Account, type PortalSignInResponse } from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { endSession, getAccount } from '../services/api/accountApi';
import { isRequestError, type ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import { clearPlaintextFiles } from '../services/documents/plaintextFiles';
import { dismissSignOutAlert, presentSignOutAlert } from '../services/notifications/signOutAlert';
import { eraseLocalCopy, listLocalCopies, openLocalCopy } from '../services/storage/localCopy';
import {
  deleteSession,
  readSession,
  writeSession,
  type StoredSession,
} from '../services/storage/storedSession';
import { openOfficeStores, type OfficeStores } from './officeStores';
import { openPortalStores, type PortalStores } from './portalStores';

export type Session =
  | { status: 'loading' }
  /** The keychain or the local copy could not be read, for example because the phone is locked. */
  | { status: 'unavailable' }
  /** `endCode` is the code of the 401 that ended the previous session. */
  | { status: 'signedOut'; endCode: string | null }
  | { status: 'needsAccount' | 'needsOffice'; account: Account }
  | { status: 'portal'; portalStores: PortalStores }
  | { status: 'member'; account: Account; officeStores: OfficeStores };

export interface SessionState {
  session: Session;
  /** Opens the stored session without the network. Does nothing when a session is already open. */
  restoreSession: () => Promise<void>;
  /** Restores the session and keeps it open until a matching `releaseSession`. The view and the background task each call it. */
  retainSession: () => Promise<void>;
  /** The last release stops sync and frees the copy from memory. */
  releaseSession: () => Promise<void>;
  /** Continues under a token from sign-in, sign-up or a change of office. */
  openSession: (token: string) => Promise<void>;
  openPortalSession: (signIn: PortalSignInResponse) => Promise<void>;
  /** Erases the local copy and its key. It works offline. */
  logOut: () => Promise<void>;
}

export function createSessionStore(services: AppServices, api: ApiClient): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => {
    let lastTransition: Promise<void> = Promise.resolve();
    let retainCount = 0;

    /** Transitions run one at a time, so that a local copy is never open twice. */
    function runTransition(transition: () => Promise<void>): Promise<void> {
      lastTransition = lastTransition.then(transition, transition);
      return lastTransition;
    }

    function reportUnexpectedError(error: unknown): void {
      if (!isRequestError(error)) reportError(services, error);
    }

    function setToken(token: string): void {
      const onRejected = (code: string): void => {
        api.credentials = null;
        // After a 401 with any other code, the copy and its queued changes wait for the same user's next sign-in.
        runTransition(() => closeSession(code, isErasureCode(code))).catch(reportUnexpectedError);
      };
      api.credentials = { token, onRejected };
    }

    async function eraseCopies(uid: string, keptCopyName?: string): Promise<void> {
      for (const name of listLocalCopies(services)) {
        if (name.startsWith(uid) && name !== keptCopyName) await eraseLocalCopy(services, name);
      }
    }

    async function loadSession(storedSession: StoredSession): Promise<Session> {
      if ('client' in storedSession)
        return {
          status: 'portal',
          portalStores: await openPortalStores(services, api, storedSession.client),
        };
      const { account } = storedSession;
      const { uid, officeId } = account;
      if (uid === null) return { status: 'needsAccount', account };
      // A copy of an office that the user has left must not stay on the phone.
      await eraseCopies(uid, formatCopyName(account));
      if (officeId === null) return { status: 'needsOffice', account };
      const directory = await openLocalCopy(services, formatCopyName(account));
      return {
        status: 'member',
        account,
        officeStores: await openOfficeStores(services, api, directory, uid),
      };
    }

    async function storeSession(storedSession: StoredSession): Promise<void> {
      await writeSession(services.secureStore, storedSession);
      await dismissSignOutAlert(services).catch(reportUnexpectedError);
    }

    async function leaveSession(nextSession: Session): Promise<Session> {
      const { session } = get();
      set({ session: nextSession });
      if (session.status === 'member') await session.officeStores.close();
      if (session.status === 'portal') await session.portalStores.close();
      return session;
    }

    async function enterStoredSession(): Promise<void> {
      clearPlaintextFiles(services);
      try {
        const storedSession = await readSession(services.secureStore);
        if (storedSession !== null) setToken(storedSession.token);
        set({
          session: storedSession ? await loadSession(storedSession) : { status: 'signedOut', endCode: null },
        });
      } catch (error) {
        reportError(services, error);
        set({ session: { status: 'unavailable' } });
      }
    }

    async function closeSession(endCode: string | null, shouldErase: boolean): Promise<void> {
      const session = await leaveSession({ status: 'loading' });
      try {
        if (shouldErase && session.status === 'member')
          await eraseLocalCopy(services, formatCopyName(session.account));
        if (session.status === 'portal')
          await session.portalStores.eraseCopy({ keepsUnsentMessages: !shouldErase });
        // Before the token is deleted: if the system ends the task here, its next run receives the 401 again.
        if (!shouldErase) await presentSignOutAlert(services).catch(reportUnexpectedError);
        await deleteSession(services.secureStore);
      } finally {
        clearPlaintextFiles(services);
        set({ session: { status: 'signedOut', endCode } });
      }
    }

    return {
      session: { status: 'loading' },
      restoreSession: () =>
        runTransition(async () => {
          if (['loading', 'unavailable'].includes(get().session.status)) await enterStoredSession();
        }),
      retainSession: () => {
        retainCount += 1;
        return get().restoreSession();
      },
      releaseSession: () => {
        retainCount -= 1;
        return runTransition(async () => {
          if (retainCount === 0) await leaveSession({ status: 'loading' });
        });
      },
      openSession: (token) =>
        runTransition(async () => {
          setToken(token);
          await storeSession({ token, account: await getAccount(api) });
          if (get().session.status === 'member') await leaveSession({ status: 'loading' });
          await enterStoredSession();
        }),
      openPortalSession: (signIn) =>
        runTransition(async () => {
          await storeSession(signIn);
          await enterStoredSession();
        }),
      logOut: () => {
        // Offline, the server's session stays until it expires, but no device holds its token any more.
        endSession(api).catch(reportUnexpectedError);
        api.credentials = null;
        return runTransition(() => closeSession(null, true));
      },
    };
  });
}

function formatCopyName({ uid, officeId }: Account): string {
  return `${uid}_${officeId}`;
}
