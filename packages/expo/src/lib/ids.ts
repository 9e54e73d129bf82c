import { getRandomValues } from 'expo-crypto';

/** 128 random bits in hex. `randomUUID` would be missing on a page served over plain http. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
