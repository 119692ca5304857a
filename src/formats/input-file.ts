/** A file to restore or import. */
export interface InputFile {
  /** Known before the content is read. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}
