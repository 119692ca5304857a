/** Reports whether `error` is a native module's rejection with one of `codes`. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  if (typeof error !== 'object' || error === null || !('code' in error)) return false;
  return codes.some((code) => code === error.code);
}
