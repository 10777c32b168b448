import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Made from random bytes, since browsers withhold `randomUUID` on plain HTTP. */
export function newId(): string {
  const digits = getRandomValues(new Uint8Array(32));
  let next = 0;
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const digit = (digits[next++] ?? 0) % 16;
    return (place === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
