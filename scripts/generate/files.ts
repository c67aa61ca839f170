import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function readTextIfPresent(filePath: string): string | undefined {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
}

/** Metro, jest or another run of the generator never reads a partly written file. */
export function writeFileAtomically(filePath: string, content: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
