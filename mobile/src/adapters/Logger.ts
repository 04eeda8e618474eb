/** The device's record of unexpected errors, which the user can share from About. */
export interface Logger {
  /** operationName is a constant, such as `loadInventory`. Never throws. */
  logError(operationName: string, error: unknown): void;
  /** The retained entries, oldest first. */
  readLog(): Promise<string>;
}
