export interface CameraPermission {
  /** Shows the system prompt if the user has not decided yet; resolves with true if granted. */
  requestAccess(): Promise<boolean>;
}
