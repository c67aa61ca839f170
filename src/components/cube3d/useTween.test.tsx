import { renderHook, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTween } from './useTween';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function renderTween(isMotionReduced) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook(useTween).result.current;
}

const createRun = () => ({ durationMs: 50, onProgress: jest.fn(), onEnd: jest.fn() });

test('a run ascends from 0 to 1, then ends', async () => {
  const run = createRun();
  renderTween(false).start(run);
  await waitFor(() => expect(run.onEnd).toHaveBeenCalledTimes(1));

  const values = run.onProgress.mock.calls.flat();
  expect(values).toEqual([...values].sort((a, b) => a - b));
  expect([values[0], values.pop()]).toEqual([0, 1]);
});

test('a replaced run never ends', async () => {
  const [replacedRun, run] = [createRun(), createRun()];
  const tween = renderTween(false);
  tween.start(replacedRun);
  tween.start(run);
  await waitFor(() => expect(run.onEnd).toHaveBeenCalled());

  expect(replacedRun.onEnd).not.toHaveBeenCalled();
});

test('with reduced motion a run shows only its end, and ends later', async () => {
  const run = createRun();
  renderTween(true).start(run);
  expect(run.onEnd).not.toHaveBeenCalled();
  await waitFor(() => expect(run.onEnd).toHaveBeenCalled());

  expect(run.onProgress.mock.calls).toEqual([[1]]);
});
