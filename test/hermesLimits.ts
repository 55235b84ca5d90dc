// Removes what Hermes lacks, so that a test fails where the phone would.
for (const name of [
  'PluralRules',
  'supportedValuesOf',
  'DisplayNames',
  'ListFormat',
  'RelativeTimeFormat',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
// Libraries take a global Buffer as a sign of Node. A test imports it from node:buffer.
delete globalThis.Buffer;

const PlatformTextDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = class Utf8TextDecoder extends PlatformTextDecoder {
  constructor(label = 'utf-8', options = undefined) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unsupported encoding label=${label}`);
    super(label, options);
  }
};
