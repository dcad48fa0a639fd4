/** Makes a secret fit to be stored where a backup may copy it. */
export interface Sealer {
  seal(secret: string): Promise<string>;
  /** Null if it was sealed on another device. A secret that was stored unsealed comes back as it is. */
  unseal(stored: string): Promise<string | null>;
}
