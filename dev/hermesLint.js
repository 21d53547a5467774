// What the phone's JavaScript engine lacks. Node and browsers have all of it, so no test would notice.

const GLOBALS = ['WebAssembly', 'Iterator', 'crypto'];
const PROPERTIES = {
  Array: ['fromAsync'],
  Intl: ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'supportedValuesOf'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  globalThis: GLOBALS,
};
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';
/** `Object.keys(thing)` and its like give an array, and are told apart by their argument. */
const MAKES_ITERATOR = `CallExpression.object:matches(
  [callee.property.name=/^(entries|keys|values)$/][arguments.length=0],
  [callee.property.name='matchAll'])`.replaceAll('\n', '');

const lacks = (what) => `Hermes, which runs this code on phones, has no ${what}.`;

const missingProperties = Object.entries(PROPERTIES).flatMap(([object, properties]) =>
  properties.map((property) => ({
    selector: `MemberExpression[object.name='${object}'][property.name='${property}']`,
    message: lacks(`${object}.${property}`),
  })),
);

/** An entry for eslint.config.js. The decoder's pages run in a WebView, which lacks nothing. */
export const hermesLint = {
  files: ['{core,client,mobile}/**/*.js'],
  ignores: ['**/*.test.js', '**/__tests__/**', 'mobile/*.config.js', 'mobile/decoder/**'],
  rules: {
    'no-restricted-globals': ['error', ...GLOBALS.map((name) => ({ name, message: lacks(name) }))],
    'no-restricted-syntax': [
      'error',
      ...missingProperties,
      {
        selector: "MemberExpression[property.name='toSorted']",
        message: `${lacks('toSorted')} Sort a copy.`,
      },
      {
        selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${MAKES_ITERATOR}`,
        message: `${lacks('iterator helpers')} Spread the iterator into an array first.`,
      },
    ],
  },
};
