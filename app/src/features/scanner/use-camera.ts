import { type CameraView, useCameraPermissions } from 'expo-camera';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { cameraHelp } from '@/platform/camera';
import { reportError } from '@/platform/report-error';
import { attempt } from '@/ui/toast';
import { addShot } from './scan-actions';

const JPEG_QUALITY = 0.92;
/** A browser's camera says that it is ready before it has a frame. */
const FIRST_FRAME = { tries: 10, waitMs: 200 };

export interface Camera {
  ref: RefObject<CameraView | null>;
  access: 'asking' | 'granted' | 'denied';
  canShoot: boolean;
  /** On Android a shot never arrives if the camera's view goes away meanwhile. */
  isShooting: boolean;
  onReady(): void;
  onStopped(): void;
  /** Settles when the photo is stored. The next can be taken as soon as the camera is free. */
  shoot(): Promise<void>;
}

async function takePhoto(view: CameraView): Promise<string> {
  for (let tries = 1; ; tries++) {
    try {
      return (await view.takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' })).uri;
    } catch (error) {
      if (tries === FIRST_FRAME.tries || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY')
        throw error;
      await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME.waitMs));
    }
  }
}

export function useCamera(): Camera {
  const ref = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true, get: false });
  const [isReady, setReady] = useState(false);
  const [isShooting, setShooting] = useState(false);

  useEffect(() => {
    // The user may come back from the system's settings with the camera allowed.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && attempt(checkPermission),
    );
    return () => subscription.remove();
  }, [checkPermission]);

  return {
    ref,
    access: permission ? (permission.granted ? 'granted' : 'denied') : 'asking',
    canShoot: isReady && !isShooting,
    isShooting,
    onReady: () =>
      void cameraHelp
        .setUpForPages()
        .catch(reportError)
        .finally(() => setReady(true)),
    onStopped: () => setReady(false),

    async shoot() {
      if (!ref.current) return;
      setShooting(true);
      const uri = await takePhoto(ref.current).finally(() => setShooting(false));
      await addShot(uri);
    },
  };
}
