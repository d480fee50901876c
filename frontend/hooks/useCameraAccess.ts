import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { prepareDecoder } from '../services/barcode-decoder';

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'failed';

/** Asks for the camera once, and readies the decoder. A browser without a camera reads as denied. */
export function useCameraAccess(): [CameraAccess, () => void] {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [access, setAccess] = useState<CameraAccess>('asking');
  const fail = (): void => setAccess('failed');

  const ask = useEffectEvent(async (): Promise<CameraAccess> => {
    if (!(await requestPermission()).granted) return 'denied';
    await prepareDecoder();
    return 'granted';
  });
  useEffect(() => void ask().then(setAccess, () => setAccess('failed')), []);

  return [access, fail];
}
