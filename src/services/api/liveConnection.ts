import { CHANGES_EVENT, MINUTE_MS } from '@dosseh/domain';
import { io } from 'socket.io-client';

export interface LiveConnection {
  /** Connects unless connected. socket.io does not reconnect by itself after the server refuses or ends a socket. */
  ensureConnected: () => void;
  close: () => void;
}

export type ConnectLiveUpdates = (apiUrl: string, token: string, onSignal: () => void) => LiveConnection;

/** Calls `onSignal` whenever the server may have news: changes, or the end of the session. */
export const connectLiveUpdates: ConnectLiveUpdates = (apiUrl, token, onSignal) => {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MINUTE_MS,
  });
  socket.on(CHANGES_EVENT, onSignal);
  // Signals sent while the socket was down are lost.
  socket.on('connect', onSignal);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') onSignal();
  });
  return {
    ensureConnected: () => {
      if (!socket.active) socket.connect();
    },
    close: () => socket.close(),
  };
};
