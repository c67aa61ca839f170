/** For modules that run under `runUnderHermes`: access to the values that it embeds. */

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

/** Total time spent in the JavaScript stand-in for `TextEncoder`, which is native on a phone. */
export function getTextEncoderElapsedMs(): number {
  return textEncoderElapsedMs;
}

/** Sends `value` to the caller of `runUnderHermes`. */
export function printRecord(value: unknown): void {
  print(JSON.stringify(value));
}
