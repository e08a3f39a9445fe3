import {
  clientMessageSchema,
  isUnreadBy,
  MAX_READ_MARK_COUNT,
  parseInput,
  ProblemError,
  type PortalSnapshot,
} from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import { getPortalSnapshot, sendClientMessage, sendReadMarks } from '../services/api/portalApi';
import type { AppServices } from '../services/appServices';
import type { PortalCopy, QueuedMessage } from '../services/portal/portalCopy';

export interface PortalState {
  /** Null until the first sync has completed. */
  snapshot: PortalSnapshot | null;
  /** The client's messages that `snapshot` does not have yet, oldest first. */
  unsentMessages: QueuedMessage[];
  unreadIds: string[];
  /** Whether the server refused the oldest unsent message in the last round. */
  isSendRefused: boolean;
  /** While true, a new message raises no notification. */
  isThreadVisible: boolean;
  setThreadVisible: (isThreadVisible: boolean) => void;
  /** Resolves once the message is on disk. */
  queueMessage: (text: string) => Promise<void>;
  deleteUnsentMessage: (id: string) => void;
  markMessagesRead: () => void;
  /** Runs one round of sync. Rounds must not overlap. */
  syncPortal: (signal: AbortSignal) => Promise<void>;
}

export function createPortalStore(
  { clock, createId }: AppServices,
  api: ApiClient,
  copy: PortalCopy,
  onChange: () => void,
): StoreApi<PortalState> {
  const { outbox } = copy;
  const unsentReadIds = new Set<string>();

  function readCopy(): Pick<PortalState, 'snapshot' | 'unsentMessages' | 'unreadIds'> {
    const messages = copy.snapshot?.messages ?? [];
    return {
      snapshot: copy.snapshot,
      unsentMessages: outbox.listItems().filter((queued) => !messages.some(({ id }) => id === queued.id)),
      unreadIds: messages
        .filter((message) => isUnreadBy('client', message) && !unsentReadIds.has(message.id))
        .map(({ id }) => id),
    };
  }

  async function pushReadMarks(signal: AbortSignal): Promise<void> {
    while (unsentReadIds.size > 0) {
      const ids = [...unsentReadIds].slice(0, MAX_READ_MARK_COUNT);
      await sendReadMarks(api, ids, signal);
      for (const id of ids) unsentReadIds.delete(id);
    }
  }

  return createStore<PortalState>((set, get) => {
    /** Returns the accepted messages. A refusal holds back the later messages, but not the pull. */
    async function pushOutbox(signal: AbortSignal): Promise<QueuedMessage[]> {
      const acceptedMessages: QueuedMessage[] = [];
      try {
        for (const message of outbox.listItems()) {
          await sendClientMessage(api, { id: message.id, text: message.text }, signal);
          acceptedMessages.push(message);
        }
        set({ isSendRefused: false });
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        set({ isSendRefused: true });
      }
      return acceptedMessages;
    }

    function publishChange(): void {
      set(readCopy());
      onChange();
    }

    return {
      ...readCopy(),
      isSendRefused: false,
      isThreadVisible: false,
      setThreadVisible: (isThreadVisible) => set({ isThreadVisible }),
      queueMessage: async (text) => {
        const message = parseInput(clientMessageSchema, { id: createId(), text });
        await outbox.appendItem({ ...message, queuedAt: clock.getTime() });
        publishChange();
      },
      deleteUnsentMessage: (id) => {
        for (const message of outbox.listItems()) if (message.id === id) outbox.removeItem(message);
        publishChange();
      },
      markMessagesRead: () => {
        for (const id of get().unreadIds) unsentReadIds.add(id);
        publishChange();
      },
      syncPortal: async (signal) => {
        const acceptedMessages = await pushOutbox(signal);
        await pushReadMarks(signal);
        const snapshot = await getPortalSnapshot(api, signal);
        try {
          await copy.saveSnapshot(snapshot);
          for (const message of acceptedMessages) outbox.removeItem(message);
        } finally {
          set(readCopy());
        }
      },
    };
  });
}
