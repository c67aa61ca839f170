/**
 * hermes-engine-cli is built without `Intl`. On a phone, Hermes has `Intl.NumberFormat` but no
 * `Intl.PluralRules`. This stand-in formats integers below 1,000 only.
 */
class NumberFormat {
  format(value: number): string {
    return String(value);
  }
}

Object.assign(globalThis, { Intl: { NumberFormat } });

export {};
