// Stands in for expo-file-system. As on a phone, copies and moves are async and
// refuse to overwrite, a copy is not atomic, and deleting what is absent throws.

export const CACHE = 'file:///cache';

export const disk = {
  files: new Map<string, string>(),
  folders: new Set<string>(),
  documents: '',
  freeBytes: 0,
  /** Runs before each change, and may throw to fail it. */
  beforeChange: (_change: string): void => {},

  reset(): void {
    disk.files = new Map();
    disk.folders = new Set([CACHE]);
    disk.documents = 'file:///first-install/Documents';
    disk.freeBytes = 2 ** 30;
    disk.beforeChange = () => {};
  },

  write(uri: string, content: string): string {
    disk.beforeChange(`write ${uri}`);
    disk.folders.add(parentOf(uri));
    disk.files.set(uri, content);
    return uri;
  },

  under: (folder: string): string[] =>
    [...disk.files.keys()].filter(uri => uri.startsWith(`${folder}/`)),

  /** What iOS does when the app is updated. */
  moveDocuments(to: string): void {
    const moved = (uri: string) => uri.replace(disk.documents, to);
    disk.files = new Map(
      [...disk.files].map(([uri, content]) => [moved(uri), content]),
    );
    disk.folders = new Set([...disk.folders].map(moved));
    disk.documents = to;
  },
};
disk.reset();

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));
export const later = () => Promise.resolve().then().then().then();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts
      .map(part => (typeof part === 'string' ? part : part.uri))
      .join('/');
  }
  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('The path does not exist.');
    disk.beforeChange(`delete ${this.uri}`);
    disk.files.delete(this.uri);
  }
  write(bytes: Uint8Array) {
    disk.write(this.uri, 'half a picture');
    disk.write(this.uri, Buffer.from(bytes).toString());
  }
  private async readFor(destination: File, overwrite = false) {
    await later();
    if (!this.exists || !disk.folders.has(parentOf(destination.uri))) {
      throw new Error('The path does not exist.');
    }
    if (destination.exists && !overwrite)
      throw new Error('The destination exists.');
    return disk.files.get(this.uri)!;
  }
  async copy(destination: File, { overwrite = false } = {}) {
    const content = await this.readFor(destination, overwrite);
    disk.write(destination.uri, 'half a picture');
    await later();
    disk.write(destination.uri, content);
  }
  async move(destination: File) {
    disk.write(destination.uri, await this.readFor(destination));
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists.');
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('The path does not exist.');
    return disk.under(this.uri).map(uri => new File(uri));
  }
  delete() {
    this.list().forEach(file => file.delete());
    disk.folders.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory(CACHE),
  get document() {
    return new Directory(disk.documents);
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
