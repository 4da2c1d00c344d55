// Built-ins that browsers have and React Native 0.86's Hermes (250829098.0.17) lacks.
// ESLint bans them in the app and the rules, and Jest runs without them.

export const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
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
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

export const MISSING_METHODS = {
  Array: ['toSorted'],
  Map: ['getOrInsert', 'getOrInsertComputed'],
  Uint8Array: ['toBase64', 'toHex'],
};

export const MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer'];
