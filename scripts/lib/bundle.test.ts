import { execFileSync } from 'node:child_process';

import { lowerForHermes } from './bundle';
import { HERMES_PATH } from './hermes';

function evaluateUnderHermes(source: string): string {
  const input = `print(globalThis.eval(${JSON.stringify(lowerForHermes(source))}))`;
  return execFileSync(HERMES_PATH, ['-w', '-'], { input, encoding: 'utf8' }).trim();
}

test('closures in a loop keep the value of their own iteration', () => {
  const source = `
    const getters = [];
    for (let index = 0; index < 3; index++) getters.push(() => index);
    getters.map((getIndex) => getIndex()).join();`;
  expect(evaluateUnderHermes(source)).toBe('0,1,2');
});

test('classes run', () => {
  expect(evaluateUnderHermes('new (class { getValue() { return 7; } })().getValue()')).toBe('7');
});

test('a loop without closures gains no function call', () => {
  const source = 'for (let index = 0; index < 3; index++) { const square = index * index; }';
  expect(lowerForHermes(source)).not.toMatch(/function|=>/);
});
