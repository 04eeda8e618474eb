/** Hands over to another app. Each method rejects when no app accepts the request. */
export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
