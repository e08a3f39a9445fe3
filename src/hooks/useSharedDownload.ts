import { useEffect, useRef, useState } from 'react';
import { downloadFile } from '../services/api/fileApi';
import { useAction, type Action } from './useAction';
import { useAppStores } from './useAppStores';
import { useSyncStore } from './useOfficeStores';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface DownloadTarget {
  path: string;
  fileName: string;
  mimeType: string;
}

interface SharedDownload extends Action<[]> {
  receivedMegabytes: number;
  cancelDownload: () => void;
}

/** Downloads a file that the server makes, then opens the share sheet. Leaving the screen cancels the download. */
export function useSharedDownload({ path, fileName, mimeType }: DownloadTarget): SharedDownload {
  const stores = useAppStores();
  const { fileSharing, temporaryFiles } = stores.services;
  const requestSync = useSyncStore((state) => state.requestSync);
  const [receivedMegabytes, setReceivedMegabytes] = useState(0);
  const controller = useRef<AbortController>(null);
  const previousUri = useRef<string>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const action = useAction(async () => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (byteCount: number): void =>
      setReceivedMegabytes(Math.floor(byteCount / BYTES_PER_MEGABYTE));
    onProgress(0);
    // Two archives may not fit on the phone.
    if (previousUri.current !== null) temporaryFiles.deleteFile(previousUri.current);
    // An export must hold this phone's queued changes too.
    await requestSync();
    try {
      previousUri.current = await downloadFile(stores, { path, fileName, signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      throw error;
    }
    await fileSharing.shareFile(previousUri.current, mimeType);
  });

  return { ...action, receivedMegabytes, cancelDownload: () => controller.current?.abort() };
}
