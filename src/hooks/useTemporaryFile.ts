import { useEffect, useState } from 'react';
import { reportError } from '../services/crashReports';
import { useServices } from './useAppStores';

type TemporaryFileState = { status: 'pending' | 'failed' } | { status: 'ready'; uri: string };

/** Keeps `bytes` in a plaintext file for as long as the component is mounted. */
export function useTemporaryFile(name: string, bytes: Uint8Array): TemporaryFileState {
  const services = useServices();
  const [state, setState] = useState<TemporaryFileState>({ status: 'pending' });
  useEffect(() => {
    try {
      const uri = services.temporaryFiles.writeFile(name, bytes);
      setState({ status: 'ready', uri });
      return () => services.temporaryFiles.deleteFile(uri);
    } catch (error) {
      reportError(services, error);
      setState({ status: 'failed' });
    }
  }, [services, name, bytes]);
  return state;
}
