/**
 * A fake of the react-native-worklets-core 1.6.3 bindings, with the rules of `WKTJsiWrapper.cpp`,
 * `WKTJsiObjectWrapper.h` and `WKTJsiWorklet.h`. Both "threads" share one runtime, so a worklet is
 * isolated only from the modules' scope: it is rebuilt from its code string, as on a phone.
 */
const hostObjects = new WeakSet<object>();

function isWorklet(value): boolean {
  return value.__closure != null && typeof value.__initData?.code === 'string';
}

function rebuildWorklet(worklet) {
  const closure = copyAcrossThreads(worklet.__closure);
  const rebuilt = globalThis.eval(`(${worklet.__initData.code}\n)`);
  return (...args) => rebuilt.apply({ __closure: closure }, args);
}

function copyFunction(value) {
  if (isWorklet(value)) return rebuildWorklet(value);
  return () => {
    throw new Error(`Regular javascript function '${value.name}' cannot be shared.`);
  };
}

/** Objects lose their prototype, so a typed array or a `Map` does not survive either. */
function copyAcrossThreads(value) {
  if (typeof value === 'symbol' || typeof value === 'bigint') {
    throw new Error('Value type not supported.');
  }
  if (typeof value === 'function') return copyFunction(value);
  if (typeof value !== 'object' || value === null || hostObjects.has(value)) return value;
  if (value instanceof ArrayBuffer) {
    throw new Error('Array buffers are not supported as shared values.');
  }
  const copy = Object.create(null);
  for (const key in value) copy[key] = copyAcrossThreads(value[key]);
  return copy;
}

/** `onSharedValueWrite` runs in the middle of a job, in the role of the concurrent JS thread. */
export function createFakeWorklets(onSharedValueWrite: () => void) {
  let queue: Promise<unknown> = Promise.resolve();
  let isInWorklet = false;

  function runWorklet(worklet, args) {
    isInWorklet = true;
    try {
      return copyAcrossThreads(worklet(...args));
    } catch (error) {
      // A rejection carries only the message.
      throw error.message;
    } finally {
      isInWorklet = false;
    }
  }

  function createRunAsync(worklet) {
    return (...args) => {
      if (!isWorklet(worklet)) throw new Error('The function parameter is not a valid worklet.');
      const copiedArgs = args.map(copyAcrossThreads);
      const result = queue.then(() => runWorklet(rebuildWorklet(worklet), copiedArgs));
      queue = result.catch(() => {});
      // The real result is a host object and not a `Promise`.
      return { then: (onResolved, onRejected) => result.then(onResolved, onRejected) };
    };
  }

  function createSharedValue(initialValue) {
    let value = copyAcrossThreads(initialValue);
    const sharedValue = {
      get value() {
        return value;
      },
      set value(newValue) {
        value = copyAcrossThreads(newValue);
        if (!isInWorklet) return;
        isInWorklet = false;
        onSharedValueWrite();
        isInWorklet = true;
      },
    };
    hostObjects.add(sharedValue);
    return sharedValue;
  }

  return { createContext: () => ({ createRunAsync }), createSharedValue };
}
