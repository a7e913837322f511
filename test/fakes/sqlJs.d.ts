// This build embeds its WebAssembly, so the same import works in Node and in a browser.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
