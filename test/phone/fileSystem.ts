/** The app's files by URI. `faults.read`, `.write`, `.move` and `.delete` can throw or wait. */
export const disk = { files: new Map(), faults: {} };

/** Follows `FileSystemPath.swift` and `CopyMoveStrategy.kt`: no write or move is atomic. */
class File {
  constructor(folder, name) {
    this.uri = folder.uri + name;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  #content() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return disk.files.get(this.uri);
  }

  async text() {
    await disk.faults.read?.();
    return this.#content();
  }

  async write(text) {
    disk.files.set(this.uri, text.slice(0, text.length / 2));
    await disk.faults.write?.();
    disk.files.set(this.uri, text);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists.`);
    disk.files.delete(destination.uri);
    await disk.faults.move?.();
    disk.files.set(destination.uri, this.#content());
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }

  delete() {
    this.#content();
    disk.faults.delete?.();
    disk.files.delete(this.uri);
  }
}

export const expoFileSystem = {
  File,
  Paths: { cache: { uri: 'file:///cache/' }, document: { uri: 'file:///document/' } },
};
