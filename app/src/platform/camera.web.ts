import type { CameraHelp } from './camera.types';

export const cameraHelp: CameraHelp = {
  openSettings: async () =>
    'Open this site’s settings from the icon beside its address, and allow the camera.',

  // expo-camera asks for no size, and browsers then give 640 by 480.
  async setUpForPages() {
    const video = document.querySelector('video');
    // It also mirrors a camera that does not say which way it faces, and with it the page's text.
    video?.style.setProperty('transform', 'none');
    const stream = video?.srcObject;
    const [track] = stream instanceof MediaStream ? stream.getVideoTracks() : [];
    await track?.applyConstraints({ width: { ideal: 4096 }, height: { ideal: 3072 } });
  },
};
