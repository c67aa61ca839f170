import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';

/** The value of `--size`. Without one, every size. */
export function parseSizes(text: string | undefined): CubeSize[] {
  const sizes = CUBE_SIZES.filter((size) => text === undefined || text === String(size));
  if (sizes.length === 0) throw new Error(`Expected --size 2, 3 or 4, received "${text}"`);
  return sizes;
}

export function parseInteger(optionName: string, text: string, minimum: number): number {
  if (!/^\d{1,9}$/.test(text) || Number(text) < minimum) {
    throw new Error(`Expected ${optionName} from ${minimum} to 999999999, received "${text}"`);
  }
  return Number(text);
}

/** Reports a failure as its message and exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
