import { phoneState } from "./phoneState";

/** Entries are stored by their path in the app's container, so they move with it. */
class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
    this.name = this.uri.split("/").at(-1);
  }

  get containerPath() {
    return this.uri.replace(phoneState.containerUri, "");
  }

  get exists() {
    return phoneState.fileEntries.has(this.containerPath);
  }

  delete() {
    if (!phoneState.fileEntries.delete(this.containerPath)) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

export class File extends Entry {
  write(bytes) {
    const directory = new Directory(this.uri.replace(/\/[^/]+$/, ""));
    if (!directory.exists) throw new Error(`${directory.uri} does not exist`);
    phoneState.fileEntries.set(this.containerPath, {
      bytes,
      lastModified: Date.now(),
    });
  }

  get lastModified() {
    return phoneState.fileEntries.get(this.containerPath)?.lastModified ?? null;
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return phoneState.fileEntries.get(this.containerPath).bytes;
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    phoneState.fileEntries.set(this.containerPath, null);
  }

  list() {
    return [...phoneState.fileEntries.keys()]
      .filter((path) => path.startsWith(`${this.containerPath}/`))
      .map((path) => new File(phoneState.containerUri + path));
  }
}

export const Paths = {
  get document() {
    return new Directory(phoneState.containerUri, "Documents");
  },
  get cache() {
    return new Directory(phoneState.containerUri, "Caches");
  },
};
