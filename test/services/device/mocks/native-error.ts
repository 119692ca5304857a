/** Returns an error as an Expo native module throws it. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
