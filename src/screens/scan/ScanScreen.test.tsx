import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAYLIGHT_COLOURS } from '../../../test/fakes/camera';
import { createTestWorker } from '../../../test/fakes/worker';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { pressControl, restartApp } from '../../../test/support/renderApp';
import {
  captureFace,
  layOutViewfinder,
  readDraft,
  scanFaces,
  startScan,
} from '../../../test/support/scan';
import { getFaceValues } from '../../cube/state';

const state = createRandomState(2, createSeededRandom(1));

const findEditor = () => screen.findByRole('button', { name: 'Solve' });

test('six faces of a scrambled cube open the editor with its colours', async () => {
  const { services } = await startScan(2, { state });
  await scanFaces(6);
  await findEditor();

  expect((await readDraft(services)).facelets).toEqual(state.facelets);
});

test('accepting a face prompts for the next one', async () => {
  await startScan(3);
  await scanFaces(1);

  expect(await screen.findByText('Right, red centre facing you')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Face 2 of 6' })).toBeOnTheScreen();
});

test('a capture shows its recognised colours', async () => {
  await startScan(2);
  await captureFace();
  await screen.findByText('Does this match your cube?');
  const layout = { width: 200, height: 200 };
  fireEvent(screen.getByTestId('fitted-square'), 'layout', { nativeEvent: { layout } });

  expect(await screen.findByLabelText('Front, row 1, column 2: green')).toBeOnTheScreen();
});

test('Retake discards the capture', async () => {
  const { services } = await startScan(2);
  await captureFace();
  await pressControl('Retake');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  expect((await readDraft(services)).scanFaces).toEqual([]);
});

test('a double tap on the shutter takes one picture', async () => {
  const { takePicture } = await startScan(2);
  await layOutViewfinder();
  await screen.findByTestId('camera');
  const shutter = screen.getByRole('button', { name: 'Capture' });
  await act(async () => {
    fireEvent.press(shutter);
    fireEvent.press(shutter);
  });

  expect(takePicture).toHaveBeenCalledTimes(1);
});

test.each(['takePicture', 'readPixels'])(
  'a failure of %s keeps the earlier faces and offers a retry',
  async (step) => {
    const scan = await startScan(2, { state });
    await scanFaces(1);
    scan[step].mockRejectedValueOnce(new Error('Injected failure'));
    await captureFace();
    await pressControl('Retry');
    await scanFaces(1);

    expect(await screen.findByRole('progressbar', { name: 'Face 3 of 6' })).toBeOnTheScreen();
  },
);

test('the picture is released also when decoding fails', async () => {
  const { readPixels, releaseStill } = await startScan(2);
  readPixels.mockRejectedValueOnce(new Error('Injected failure'));
  await captureFace();
  await screen.findByText('That picture could not be read');

  expect(releaseStill).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', { colours: { ...DAYLIGHT_COLOURS, G: [4, 30, 16] } }, /too dark/],
  ['sideways', { isRotationUncertain: true }, /phone was sideways/],
])('a %s capture gets a hint, and can still be accepted', async (_, scene, hint) => {
  await startScan(2, scene);
  await captureFace();

  expect(await screen.findByText(hint)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

test('a repeated face gets a hint that names the earlier one', async () => {
  await startScan(2, { state, shownFace: 'F' });
  await scanFaces(1);
  await captureFace();

  expect(await screen.findByText(/already scanned \(Front\)/)).toBeOnTheScreen();
});

test('Resume after a restart continues at the next face', async () => {
  const { services } = await startScan(2, { state });
  await scanFaces(2);
  await screen.findByText('Back face');
  await restartApp(services);
  await pressControl(/^Resume/);

  expect(await screen.findByRole('progressbar', { name: 'Face 3 of 6' })).toBeOnTheScreen();
});

test('a thumbnail rescans its face, and the scan then continues', async () => {
  const { scene, services } = await startScan(2, { state, shownFace: 'U' });
  await scanFaces(1);
  scene.shownFace = null;
  await scanFaces(1);
  await pressControl('Front face: scanned. Scan it again');
  await scanFaces(1);
  await screen.findByText('Back face');

  expect(getFaceValues(await readDraft(services), 'F')).toEqual(getFaceValues(state, 'F'));
});

test('a face rescanned from the editor replaces the wrong one', async () => {
  const { scene, services } = await startScan(2, { state, shownFace: 'U' });
  await scanFaces(1);
  scene.shownFace = null;
  await scanFaces(5);
  await pressControl('Scan one face');
  await pressControl('Front face');
  await scanFaces(1);
  await findEditor();

  expect((await readDraft(services)).facelets).toEqual(state.facelets);
});

test('a failed resolution keeps the last capture, so that Accept works again', async () => {
  const worker = createTestWorker();
  const resolveScan = jest
    .fn(worker.resolveScan)
    .mockRejectedValueOnce(new Error('Injected failure'));
  await startScan(2, { state }, { worker: { ...worker, resolveScan } });
  await scanFaces(6);
  await screen.findByText(/could not be worked out/);
  await pressControl('Accept');

  expect(await findEditor()).toBeOnTheScreen();
});
