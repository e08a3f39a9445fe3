import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ConnectLiveUpdates } from '../../../src/services/api/liveConnection';
import type { DeviceStatus, Unsubscribe } from '../../../src/services/native/deviceStatus';

type Listener = (value: boolean) => void;
type Interceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface Transports {
  httpAdapter: AxiosAdapter;
  connectLiveUpdates: ConnectLiveUpdates;
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A phone's connection and foreground state. Its transports carry nothing while it is disconnected. */
export class FakeDevice implements DeviceStatus {
  modelName = 'Galaxy A15';
  isMetered = false;
  /** Wraps each request, for example to delay it or to lose its response. */
  interceptRequest: Interceptor | undefined;
  private isConnected = true;
  private readonly connectionListeners = new Set<Listener>();
  private readonly foregroundListeners = new Set<Listener>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    for (const listener of this.connectionListeners) listener(isConnected);
  }

  setForeground(isForeground: boolean): void {
    for (const listener of this.foregroundListeners) listener(isForeground);
  }

  isConnectionMetered(): Promise<boolean> {
    return Promise.resolve(this.isMetered);
  }

  watchConnection(listener: Listener): Unsubscribe {
    this.connectionListeners.add(listener);
    listener(this.isConnected);
    return () => this.connectionListeners.delete(listener);
  }

  watchForeground(listener: Listener): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  wrapTransports({ httpAdapter, connectLiveUpdates }: Transports): Transports {
    return {
      httpAdapter: (config) => {
        if (!this.isConnected) return Promise.reject(createNetworkError());
        return this.interceptRequest?.(config, () => httpAdapter(config)) ?? httpAdapter(config);
      },
      connectLiveUpdates: (apiUrl, token, onSignal) =>
        connectLiveUpdates(apiUrl, token, () => {
          if (this.isConnected) onSignal();
        }),
    };
  }
}
