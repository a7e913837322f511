import vm from 'node:vm';

/** What V8 has in a new context, up to Node 24, and Hermes V1 on Android may lack. */
const MISSING_BUILT_INS = {
  globalThis: [
    'Atomics',
    'FinalizationRegistry',
    'Float16Array',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
    'console',
  ],
  Array: ['fromAsync'],
  'Array.prototype': ['toSorted'],
  'ArrayBuffer.prototype': ['resize', 'transfer'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  'Intl.DateTimeFormat.prototype': ['formatRange', 'formatRangeToParts'],
  'Intl.NumberFormat.prototype': ['formatRange', 'formatRangeToParts'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  'Set.prototype': ['difference', 'intersection', 'isSubsetOf', 'isSupersetOf', 'union'],
  'String.prototype': ['isWellFormed', 'toWellFormed'],
  // The prototypes that all typed arrays and all iterators share.
  'Uint8Array.prototype.__proto__': ['toReversed', 'toSorted', 'with'],
  '[].values().__proto__.__proto__': [
    'drop',
    'every',
    'filter',
    'find',
    'flatMap',
    'forEach',
    'map',
    'reduce',
    'some',
    'take',
    'toArray',
  ],
};

/** Returns a `vm` context with the built-ins of Hermes, and none of Node's globals. */
export function createHermesContext() {
  const context = vm.createContext({
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    atob,
    btoa,
  });
  for (const [ownerExpression, names] of Object.entries(MISSING_BUILT_INS)) {
    for (const name of names) {
      vm.runInContext(`delete ${ownerExpression}.${name}`, context);
    }
  }
  return context;
}
