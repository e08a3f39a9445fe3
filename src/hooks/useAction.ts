import { useRef, useState } from 'react';
import { describeError } from '../i18n/errorMessages';
import { isRequestError } from '../services/api/apiClient';
import { reportError } from '../services/crashReports';
import { showErrorToast } from '../utils/toast';
import { useServices } from './useAppStores';
import { useFormatter } from './useFormatter';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is still running. */
  start: (...args: Arguments) => void;
  isRunning: boolean;
}

/** Runs an asynchronous user action. A failure is shown in Arabic, by default as a toast, and a fault is reported. */
export function useAction<Arguments extends unknown[]>(
  runAction: (...args: Arguments) => unknown,
  showError: (message: string, error: unknown) => void = showErrorToast,
): Action<Arguments> {
  const services = useServices();
  const formatter = useFormatter();
  // State alone would let a second tap through before the next render.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runOnce(args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await runAction(...args);
    } catch (error) {
      if (!isRequestError(error)) reportError(services, error);
      showError(describeError(formatter, error), error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { start: (...args) => void runOnce(args), isRunning };
}
