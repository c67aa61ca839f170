import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';

export function parseSize(text: string): CubeSize {
  const size = CUBE_SIZES.find((candidate) => String(candidate) === text);
  if (size === undefined) throw new Error(`Expected --size 2, 3 or 4, received "${text}"`);
  return size;
}

/** Reports a failure as its message and exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
