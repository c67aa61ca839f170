import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressControl } from '../../../test/support/renderApp';
import { layOutViewfinder, readDraft, scanFaces, startScan } from '../../../test/support/scan';

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

function changeAppState(state) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

test('the first visit asks for permission, and starts the camera once it is granted', async () => {
  const { camera } = await startScan(3, { permission: 'undetermined' });

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('the reason for the permission shows behind the system prompt', async () => {
  await startScan(3, { permission: 'undetermined', promptAnswer: 'undetermined' });

  expect(await screen.findByText('Allow the camera to scan your cube')).toBeOnTheScreen();
});

test('Open settings opens the system settings', async () => {
  const { camera } = await startScan(3, { permission: 'denied' });
  await pressControl('Open settings');

  expect(camera.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in Settings starts the camera on return', async () => {
  const { scene } = await startScan(3, { permission: 'denied' });
  await screen.findByText('Camera access is off');
  scene.permission = 'granted';
  await changeAppState('active');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('Use manual input opens the editor on a manual draft of the same size', async () => {
  const { services } = await startScan(2, { permission: 'denied' });
  await pressControl('Use manual input');

  expect(await screen.findByRole('button', { name: 'Solve' })).toBeOnTheScreen();
  expect(await readDraft(services)).toMatchObject({ size: 2, source: 'manual' });
});

test('a device without a camera has Camera Input disabled, with a note', async () => {
  await startScan(3, { startOutcome: 'missing' });
  await screen.findByText('No camera was found');
  await pressControl('Go back');

  expect(await screen.findByRole('button', { name: 'Camera Input' })).toBeDisabled();
  expect(screen.getByText(/No camera was found, so/)).toBeOnTheScreen();
});

test('the shutter is disabled while the camera starts', async () => {
  await startScan(3, { startOutcome: 'pending' });
  await layOutViewfinder();

  expect(await screen.findByText('Starting the camera…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

test('a camera that did not start can be retried', async () => {
  const { scene } = await startScan(3, { startOutcome: 'failed' });
  await screen.findByText('The camera did not start');
  scene.startOutcome = 'ready';
  await pressControl('Retry');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  await startScan(3);
  await pressControl('Turn the torch on');

  expect(screen.getByTestId('camera with torch')).toBeOnTheScreen();
});

test('the torch is off after a time in the background', async () => {
  await startScan(3);
  await pressControl('Turn the torch on');
  await changeAppState('background');

  expect(screen.getByRole('button', { name: 'Turn the torch on' })).toBeOnTheScreen();
});

test('the camera stops when the screen is left', async () => {
  await startScan(2);
  await scanFaces(1);
  await pressControl('Go back');

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});
