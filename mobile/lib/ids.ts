import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** `randomUUID` is missing on Hermes and on a plain-http page; `getRandomValues` works on both. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
