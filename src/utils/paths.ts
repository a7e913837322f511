export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '/' ? `/${name}` : `${directoryPath}/${name}`;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

/** Lowercase and without the dot. Empty for "README" and ".nomedia". */
export function getExtension(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 ? name.slice(dotIndex + 1).toLowerCase() : '';
}

/** `path` must be `rootPath`, which gives an empty string, or a descendant of it. */
export function getRelativePath(rootPath: string, path: string): string {
  return path.slice(joinPath(rootPath, '').length);
}

/** Shared storage also takes "ß" for "ss", and a composed accent for a decomposed one. */
export function foldCase(path: string): string {
  return path.toLowerCase().toUpperCase().normalize('NFD');
}

/** Ignores letter case, as shared storage does. A path is not its own descendant. */
export function isDescendantPath(ancestorPath: string, path: string): boolean {
  return path.toLowerCase().startsWith(joinPath(ancestorPath, '').toLowerCase());
}

/** Returns the paths from `rootPath` down to `path`, both included. */
export function listPathChain(rootPath: string, path: string): string[] {
  return isDescendantPath(rootPath, path)
    ? [...listPathChain(rootPath, getParentPath(path)), path]
    : [rootPath];
}

/** Returns a function that gives a path after a move of it or of an ancestor, in any letter case. */
export function createMoveResolver(
  moves: readonly { sourcePath: string; target: { path: string } }[],
): (path: string) => string {
  const targetPaths = new Map(
    moves.map((move) => [move.sourcePath.toLowerCase(), move.target.path]),
  );
  return (path) => {
    for (let prefix = path; prefix !== '/'; prefix = getParentPath(prefix)) {
      const targetPath = targetPaths.get(prefix.toLowerCase());
      if (targetPath) {
        return targetPath + path.slice(prefix.length);
      }
    }
    return path;
  };
}
