/** What expo-camera leaves to us. */
export interface CameraHelp {
  /** Leads to where the user can allow the camera. Returns directions where an app cannot open that place. */
  openSettings(): Promise<string | undefined>;
  /** Call when the preview is running. */
  setUpForPages(): Promise<void>;
}
