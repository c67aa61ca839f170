/** For modules that run under `runUnderHermes`: access to the values that it embeds. */
import type { Tables } from '../../src/solvers/types';

declare const embeddedInput: unknown;
declare const embeddedTableTexts: Readonly<Record<string, string>>;
declare const textEncoderElapsedMs: number;
declare const print: (line: string) => void;

/** The `input` option of `runUnderHermes`. */
export function getInput<Input>(): Input {
  return embeddedInput as Input;
}

/** The tables of the `tableSize` option, as the ASCII text that the app ships. */
export function getTableTexts(): Readonly<Record<string, string>> {
  return embeddedTableTexts;
}

export function encodeTables(): Tables {
  const encoder = new TextEncoder();
  return Object.fromEntries(
    Object.entries(embeddedTableTexts).map(([name, text]) => [name, encoder.encode(text)]),
  );
}

/** Total time spent in the JavaScript stand-in for `TextEncoder`, which is native on a phone. */
export function getTextEncoderElapsedMs(): number {
  return textEncoderElapsedMs;
}

/** Sends `value` to the caller of `runUnderHermes`. */
export function printRecord(value: unknown): void {
  print(JSON.stringify(value));
}
