import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from './useAction';
import { useServices } from './useAppStores';

/** Asks once, and checks again when the user returns from the settings. Returns undefined until the answer. */
export function useCameraPermission(): boolean | undefined {
  const { camera, deviceStatus } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  const check = useAction(async (shouldAsk: boolean) =>
    setIsGranted(await (shouldAsk ? camera.requestPermission() : camera.hasPermission())),
  );
  const startCheck = useEffectEvent(check.start);
  useEffect(() => {
    startCheck(true);
    return deviceStatus.watchForeground((isForeground) => {
      if (isForeground) startCheck(false);
    });
  }, [deviceStatus]);
  return isGranted;
}
