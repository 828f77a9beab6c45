/** A capture, resized and ready to keep, in temporary files. */
export interface PreparedPhoto {
  uri: string;
  thumbnailUri: string;
  widthPx: number;
  heightPx: number;
}

export type PhotoSize = 'full' | 'thumbnail';

/** A stored picture that can be shown or sent, until it is released. */
export interface OpenedPhoto {
  uri: string;
  release(): void;
}

/** One user's photo files. A name stands for a photo and its thumbnail. */
export interface PhotoFiles {
  /** Resolves once both are stored. The temporary files stay, so a failed save can be tried again. */
  save(file: string, photo: PreparedPhoto): Promise<void>;
  /** Stores a downloaded JPEG as it is, with a thumbnail made here. Safe to repeat, also after a kill. */
  restore(file: string, bytes: ArrayBuffer): Promise<void>;
  /** Null when the file is missing. */
  open(file: string, size: PhotoSize): Promise<OpenedPhoto | null>;
  /** Also drops cached copies. A name that is already gone is no error. */
  remove(files: readonly string[]): Promise<void>;
  list(): Promise<string[]>;
  removeAll(): Promise<void>;
}
