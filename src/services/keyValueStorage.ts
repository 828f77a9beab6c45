/** The part of AsyncStorage that is atomic on every platform: one key at a time. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DeviceStorage extends KeyValueStorage {
  /** Calls back when another browser tab has taken the storage over, and writes here are refused. */
  onTakenOver(listener: () => void): () => void;
  takeBack(): void;
}
