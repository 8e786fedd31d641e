/** Holds the device token, which is the key to the wallet. */
export interface SecretStore {
  /** Resolves to null only when no token exists. Rejects when the store is locked or unreadable. */
  readDeviceToken(): Promise<string | null>;
  writeDeviceToken(token: string): Promise<void>;
}
