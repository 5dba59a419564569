/**
 * Use this for bytes that may be empty. Hermes gives an empty array a null pointer, which Expo's
 * Swift unwraps before it looks at the length.
 */
export const forNative = (bytes: Uint8Array): Uint8Array =>
  bytes.length > 0 ? bytes : new Uint8Array(1).subarray(0, 0);
