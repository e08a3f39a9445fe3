import { ProblemError, type CodeReceipt, type NewAccount, type TokenResponse } from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import * as accountApi from '../services/api/accountApi';
import { ApiClient } from '../services/api/apiClient';
import * as officeApi from '../services/api/officeApi';
import type { AppServices } from '../services/appServices';
import type { SessionState } from './sessionStore';

export interface SentCode extends CodeReceipt {
  mobile: string;
  /** On the device's clock, which may differ from the server's. */
  sentAt: number;
  hasFailed: boolean;
}

export interface AuthState {
  sentCode: SentCode | null;
  requestCode: (mobile: string) => Promise<void>;
  /** Resolves with whether delivery failed, and records a failure in `sentCode`. */
  checkDelivery: (sentCode: SentCode) => Promise<boolean>;
  signInWithCode: (mobile: string, code: string) => Promise<void>;
  /** Signs in by code and sets `newPassword`. A number without an account continues to sign-up. */
  resetPassword: (mobile: string, code: string, newPassword: string) => Promise<void>;
  signInWithPassword: (mobile: string, password: string) => Promise<void>;
  createAccount: (account: NewAccount) => Promise<void>;
  createOffice: (name: string) => Promise<void>;
  acceptInvitation: (id: string) => Promise<void>;
  /** Erases the local copy. The user stays signed in, without an office. */
  deleteOffice: (password: string) => Promise<void>;
  /** Erases the local copy and signs the user out. */
  deleteAccount: (password: string) => Promise<void>;
}

export function createAuthStore(
  services: AppServices,
  api: ApiClient,
  { openSession, logOut }: SessionState,
): StoreApi<AuthState> {
  const deviceName = services.deviceStatus.modelName;

  /** A 409 means that an earlier attempt succeeded and its response was lost, so the session just moves on. */
  async function completeSignUpStep(request: Promise<TokenResponse>): Promise<void> {
    try {
      await openSession((await request).token);
    } catch (error) {
      if (!(error instanceof ProblemError) || error.problem.status !== 409 || api.credentials === null)
        throw error;
      await openSession(api.credentials.token);
    }
  }

  return createStore<AuthState>((set, get) => ({
    sentCode: null,
    requestCode: async (mobile) => {
      const receipt = await accountApi.requestCode(api, mobile);
      set({ sentCode: { ...receipt, mobile, sentAt: services.clock.getTime(), hasFailed: false } });
    },
    checkDelivery: async (sentCode) => {
      const hasFailed = await accountApi.hasCodeDeliveryFailed(api, sentCode.requestId);
      if (hasFailed && get().sentCode === sentCode) set({ sentCode: { ...sentCode, hasFailed } });
      return hasFailed;
    },
    signInWithCode: async (mobile, code) => {
      await openSession((await accountApi.signInWithCode(api, { mobile, code, deviceName })).token);
    },
    resetPassword: async (mobile, code, newPassword) => {
      const { token, isNewUser } = await accountApi.signInWithCode(api, { mobile, code, deviceName });
      if (!isNewUser) await accountApi.changePassword(new ApiClient(services, { token }), { newPassword });
      await openSession(token);
    },
    signInWithPassword: async (mobile, password) => {
      await openSession((await accountApi.signInWithPassword(api, { mobile, password, deviceName })).token);
    },
    createAccount: (account) => completeSignUpStep(accountApi.createAccount(api, account)),
    createOffice: (name) => completeSignUpStep(accountApi.createOffice(api, name)),
    acceptInvitation: (id) => completeSignUpStep(officeApi.acceptInvitation(api, id)),
    deleteOffice: async (password) => {
      await officeApi.deleteOffice(api, password).catch((error: unknown) => {
        // An earlier attempt succeeded, and its response was lost.
        const isDeleted = error instanceof ProblemError && error.problem.code === 'office_required';
        if (!isDeleted) throw error;
      });
      if (api.credentials !== null) await openSession(api.credentials.token);
    },
    deleteAccount: async (password) => {
      await accountApi.deleteAccount(api, password);
      await logOut();
    },
  }));
}
