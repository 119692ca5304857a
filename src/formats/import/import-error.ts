/** A refusal of the whole file. The UI shows `message`, which names the cause and the fix. */
export class ImportError extends Error {
  override name = 'ImportError';
}
