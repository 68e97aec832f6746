import { getRandomValues } from 'expo-crypto';

/** 128 random bits as hex. Browsers keep `randomUUID` from pages served over plain HTTP. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
