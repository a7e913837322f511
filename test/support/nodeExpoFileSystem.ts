import fs from 'node:fs';
import path from 'node:path';

import { toFilePath, toFileUri } from '../../src/utils/fileUri';

// The part of expo-file-system that the media adapters use, on real files.

class Entry {
  constructor(parent, childName = '') {
    const uri = parent.uri ?? parent;
    this.path = path.resolve(toFilePath(uri.replace(/[#?].*/, '')), childName);
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  uri = toFileUri(this.path);

  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(target) {
    await this.copy(target);
    this.delete();
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      readBytes(lengthBytes) {
        const bytes = Buffer.alloc(lengthBytes);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, lengthBytes, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  uri = `${toFileUri(this.path)}/`;

  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

export const Paths = {};

export function setCachePath(cachePath) {
  Paths.cache = new Directory(toFileUri(cachePath));
}
