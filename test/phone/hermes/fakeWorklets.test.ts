import { createFakeWorklets } from './fakeWorklets';

function createRunner(code: string) {
  const worklet = Object.assign(() => {}, { __closure: {}, __initData: { code } });
  return createFakeWorklets(jest.fn()).createContext().createRunAsync(worklet);
}

test('refuses a function that is not a worklet', () => {
  const runInThread = createFakeWorklets(jest.fn()).createContext().createRunAsync(jest.fn());
  expect(runInThread).toThrow('not a valid worklet');
});

test('refuses an ArrayBuffer', () => {
  const runInThread = createRunner('function (value) {}');
  expect(() => runInThread({ buffer: new ArrayBuffer(1) })).toThrow('Array buffers');
});

test('refuses a call to a function of the other thread', async () => {
  const runInThread = createRunner('function (callback) { callback(); }');
  await expect(Promise.resolve(runInThread(() => {}))).rejects.toMatch('cannot be shared');
});

test("hides a module's scope from a worklet", async () => {
  const runInThread = createRunner('function () { return createRunner; }');
  await expect(Promise.resolve(runInThread())).rejects.toMatch('createRunner is not defined');
});
