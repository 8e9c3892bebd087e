// expo-file-system in memory. Like the real module, it refuses to overwrite a file or to use a missing directory.
const contentsByUri = new Map();

export const Paths = { cache: 'file:///cache' };

function createEntry(uri, content) {
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  if (contentsByUri.has(uri)) throw new Error(`${uri} already exists`);
  if (parentUri !== Paths.cache && !contentsByUri.has(parentUri)) throw new Error(`${parentUri} does not exist`);
  contentsByUri.set(uri, content);
}

export class Directory {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) createEntry(this.uri, '');
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
  }
}

export class File extends Directory {
  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  move(destination) {
    createEntry(destination.uri, contentsByUri.get(this.uri));
    this.delete();
  }
}
