import { createInterface } from 'node:readline';

/**
 * Reads one case per line of standard input and prints one JSON object per case, in order. Blank
 * lines are skipped. A line for which `parseLine` throws prints an `invalidInput` error, and the
 * rest still run. An error from `processCase` is a program fault, and rejects.
 */
export async function processLines<Case>(
  parseLine: (line: string) => Case | Promise<Case>,
  processCase: (parsedCase: Case) => object | Promise<object>,
): Promise<void> {
  async function processLine(line: string): Promise<object> {
    let parsedCase: Case;
    try {
      parsedCase = await parseLine(line);
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      return { errorCode: 'invalidInput', message };
    }
    return processCase(parsedCase);
  }

  // A reader such as `head` may close the pipe before the input ends.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });

  for await (const rawLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // `trim` also removes a byte order mark.
    const line = rawLine.trim();
    if (line !== '') process.stdout.write(`${JSON.stringify(await processLine(line))}\n`);
  }
}
