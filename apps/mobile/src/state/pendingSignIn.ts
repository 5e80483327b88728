// The system can kill the app while the seller reads the code in the mail app. Asking for another
// code would invalidate that one, so the email of the last request is stored.
import type { KeyValueStorage } from "../native";

const STORAGE_KEY = "pendingSignIn";
const CODE_LIFETIME_MS = 10 * 60 * 1000;

interface PendingSignIn {
  email: string;
  expiresAt: number;
}

export function savePendingEmail(storage: KeyValueStorage, email: string): Promise<void> {
  const pendingSignIn: PendingSignIn = { email, expiresAt: Date.now() + CODE_LIFETIME_MS };
  return storage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn));
}

/** Returns null unless the code that was sent to the email can still be valid. */
export async function readPendingEmail(storage: KeyValueStorage): Promise<string | null> {
  const value = await storage.getItem(STORAGE_KEY);
  if (value === null) {
    return null;
  }
  const { email, expiresAt }: PendingSignIn = JSON.parse(value);
  return Date.now() < expiresAt ? email : null;
}

export function clearPendingEmail(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
