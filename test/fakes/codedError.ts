export function createCodedError(code: string, path: string): Error {
  return Object.assign(new Error(`${code} for path ${path}`), { code });
}
