export interface FileStore {
  /** Resolves once the file would outlive a crash. */
  write(name: string, content: Buffer): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** A missing file counts as removed. */
  remove(name: string): Promise<void>;
}
