import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSolvedState, parseFacelets } from '../../cube/state';
import { FACES } from '../../cube/types';
import { createTestWorker } from '../../../test/fakes/worker';
import { dragEmptySpace, readDrawnStickers, waitForCube } from '../../../test/support/cubeView';
import {
  openEditor,
  paintFacelets,
  pressLabel,
  readStoredDraft,
  resumeDraft,
} from '../../../test/support/editor';
import { renderApp } from '../../../test/support/renderApp';
import { scanFaces } from '../../../test/support/scan';

const SOLVED_STATE = createSolvedState(2);

/** A finished scan of `SOLVED_STATE`. */
function createScanOverrides(uncertainIndices: number[]) {
  const cells = Array(4).fill({ rgb: [0, 0, 0], colour: 'W', confidence: 0.9 });
  return {
    source: 'camera' as const,
    scanFaces: FACES.map((face) => ({ face, cells, capturedAt: '2026-01-01T00:00:00.000Z' })),
    faceletConfidences: SOLVED_STATE.facelets.map((_, index) =>
      uncertainIndices.includes(index) ? 0.3 : 0.9,
    ),
  };
}

function layOutStage(width: number, height: number) {
  fireEvent(screen.getByLabelText('How to hold your cube'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

describe('painting', () => {
  test('opening the editor preloads the tables of its size', async () => {
    const preloadTables = jest.fn();
    await renderApp({ worker: { ...createTestWorker(), preloadTables } });
    await openEditor(4);
    expect(preloadTables).toHaveBeenCalledWith(4);
  });

  test('a painted sticker is saved', async () => {
    const services = await renderApp();
    await openEditor(2);
    await paintFacelets(2, [{ faceletIndex: 7, colour: 'R' }]);
    await waitFor(async () => expect((await readStoredDraft(services)).facelets[7]).toBe('R'));
  });

  test('Undo takes back the last paint', async () => {
    await resumeDraft(SOLVED_STATE);
    await paintFacelets(2, [{ faceletIndex: 0, colour: 'R' }]);
    expect(screen.getByText('5 / 4')).toBeVisible();
    pressLabel('Undo');
    expect(screen.getAllByText('4 / 4')).toHaveLength(6);
  });

  test('an untouched cube leaves nothing to resume', async () => {
    await renderApp();
    await openEditor(3);
    pressLabel('Go back');
    await screen.findByLabelText('Manual Input');
    expect(screen.queryByLabelText(/^Resume/)).toBeNull();
  });

  test('Clear discards the stored draft', async () => {
    const services = await resumeDraft(SOLVED_STATE);
    pressLabel('Clear');
    await waitFor(async () => expect(await readStoredDraft(services)).toBeNull());
  });

  test('painting after Clear stores a draft again', async () => {
    const services = await resumeDraft(SOLVED_STATE);
    pressLabel('Clear');
    await paintFacelets(2, [{ faceletIndex: 0, colour: 'G' }]);
    await waitFor(async () =>
      expect(await readStoredDraft(services)).toMatchObject(parseFacelets('G'.padEnd(24, '.'))),
    );
  });

  test('the Undo beside the confirmation reverses Clear', async () => {
    await resumeDraft(SOLVED_STATE);
    pressLabel('Clear');
    fireEvent.press(screen.getByText('Undo'));
    expect(screen.getAllByText('4 / 4')).toHaveLength(6);
  });

  test('the offer to fill completes the last corner', async () => {
    const facelets = SOLVED_STATE.facelets.map((colour, index) =>
      [3, 4, 9].includes(index) ? null : colour,
    );
    const services = await resumeDraft({ size: 2, facelets });
    pressLabel('Fill 3 stickers');
    await waitFor(async () => expect(await readStoredDraft(services)).toMatchObject(SOLVED_STATE));
  });
});

describe('flat view', () => {
  test('a large net is painted directly', async () => {
    await resumeDraft(SOLVED_STATE);
    layOutStage(390, 400);
    pressLabel('Flat view');
    pressLabel('Back, row 2, column 1: blue');
    expect(screen.getByLabelText('Back, row 2, column 1: white')).toBeVisible();
  });

  test('a tap on a small net enlarges the face', async () => {
    await resumeDraft(createSolvedState(4));
    layOutStage(320, 240);
    pressLabel('Flat view');
    pressLabel('Left face');
    expect(screen.getAllByLabelText(/^Left, row/)).toHaveLength(16);
  });
});

describe('holding instruction', () => {
  test('a 3x3 face is named by its centres', async () => {
    await renderApp();
    await openEditor(3);
    pressLabel('Top');
    expect(screen.getByText('Centre facing you: white')).toBeVisible();
    expect(screen.getByText('On top: blue')).toBeVisible();
  });

  test('a 2x2 face is reached by movement', async () => {
    await renderApp();
    await openEditor(2);
    pressLabel('Bottom');
    expect(screen.getByText(/tilt the top away from you/)).toBeVisible();
  });

  test('no movement is prescribed after a drag to another face', async () => {
    await renderApp();
    await openEditor(2);
    await waitForCube();
    dragEmptySpace({ x: 150, y: 0 });
    expect(await screen.findByText(/Turn your cube to match the picture/)).toBeVisible();
  });
});

describe('a scanned cube', () => {
  test('low confidences are dashed in 3D and counted', async () => {
    await resumeDraft(SOLVED_STATE, createScanOverrides([1, 20]));
    await waitForCube();
    const stickers = readDrawnStickers();
    expect(stickers.filter(({ isUncertain }) => isUncertain)).toEqual([stickers[1], stickers[20]]);
    expect(screen.getByText(/^2 stickers with a dashed outline/)).toBeVisible();
  });

  test('Show enlarges the next face with a low confidence', async () => {
    await resumeDraft(SOLVED_STATE, createScanOverrides([20]));
    pressLabel('Flat view');
    pressLabel('Show');
    expect(screen.getByLabelText('Back, row 1, column 1: blue, needs a second look')).toBeVisible();
  });

  test('painting a dashed sticker takes it off the count', async () => {
    await resumeDraft(SOLVED_STATE, createScanOverrides([1, 20]));
    await paintFacelets(2, [{ faceletIndex: 20, colour: 'B' }]);
    expect(screen.getByText(/^1 sticker with a dashed outline/)).toBeVisible();
  });

  test('a corrected rotation is reported with its face', async () => {
    await resumeDraft(SOLVED_STATE, { ...createScanOverrides([]), rotatedFaces: ['D'] });
    expect(screen.getByText(/wrong rotation and has been turned to fit: Bottom/)).toBeVisible();
  });

  test('a face scanned after Clear appears in the editor', async () => {
    await resumeDraft(SOLVED_STATE, createScanOverrides([]));
    pressLabel('Clear');
    pressLabel('Scan one face');
    pressLabel('Right face');
    await scanFaces(1);
    expect(await screen.findByRole('radio', { name: 'red' })).toHaveTextContent('4 / 4');
  });
});
