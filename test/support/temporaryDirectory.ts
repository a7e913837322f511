import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const createdPaths = [];

afterEach(() => {
  createdPaths.splice(0).forEach((rootPath) => fs.rmSync(rootPath, { recursive: true }));
});

/**
 * Creates a real directory that is removed after the test. `contents` maps relative paths to file
 * content; a path that ends in a slash is an empty directory.
 */
export function createTemporaryDirectory(contents = {}, parentPath = os.tmpdir()) {
  const rootPath = fs.realpathSync(fs.mkdtempSync(path.join(parentPath, 'sparebyte-')));
  createdPaths.push(rootPath);
  for (const [relativePath, content] of Object.entries(contents)) {
    const entryPath = path.join(rootPath, relativePath);
    if (relativePath.endsWith('/')) {
      fs.mkdirSync(entryPath, { recursive: true });
    } else {
      fs.mkdirSync(path.dirname(entryPath), { recursive: true });
      fs.writeFileSync(entryPath, content);
    }
  }
  return rootPath;
}
