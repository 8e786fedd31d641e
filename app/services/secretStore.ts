/** Holds the device token, the wallet's credential. */
export interface SecretStore {
  /** Resolves to null only when no token exists. Rejects when the store is locked or unreadable. */
  readDeviceToken(): Promise<string | null>;
  writeDeviceToken(token: string): Promise<void>;
}
