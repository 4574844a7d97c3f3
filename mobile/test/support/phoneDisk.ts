/** A phone's files in memory, behind the parts of expo-file-system and expo-image-manipulator that photos use. */
let root = 'file:///app-0';
let serial = 0;

export const disk = {
  /** By address. An image's content is its size, as "800x600". */
  files: new Map(),
  addToCache(content) {
    const uri = `${root}/cache/${++serial}.jpg`;
    disk.files.set(uri, content);
    return uri;
  },
  clearCache() {
    disk.files = new Map([...disk.files].filter(([uri]) => !uri.startsWith(`${root}/cache/`)));
  },
  /** As iOS does on an update. */
  moveApp() {
    const moved = `file:///app-${++serial}`;
    disk.files = new Map([...disk.files].map(([uri, content]) => [uri.replace(root, moved), content]));
    root = moved;
  },
};

const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = addressOf(parts);
    this.name = this.uri.split('/').pop();
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  delete() {
    disk.files.delete(this.uri);
  }
  async move(target) {
    disk.files.set(target.uri, disk.files.get(this.uri));
    this.delete();
  }
}

class Directory {
  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  create() {}
  list() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    get document() {
      return new Directory(root, 'documents');
    },
  },
};

function manipulate(uri) {
  let [width, height] = disk.files.get(uri).split('x').map(Number);
  const context = {
    resize: (size) => (({ width, height } = size), context),
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ uri: disk.addToCache(`${width}x${height}`) }),
      release() {},
    }),
    release() {},
  };
  return context;
}

export const imageManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
