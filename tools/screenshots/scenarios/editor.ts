import { getFaceletIndex } from '../../../src/cube/geometry';
import { getPieceSlots } from '../../../src/cube/pieces';
import { STANDARD_SCHEME, createSolvedState, formatFacelets } from '../../../src/cube/state';
import { paintFacelet, rotateFace, rotatePiece, swapPieces } from '../../../test/support/mistakes';
import { openEditor } from '../../harness/editor';
import { scanFaces, startScan } from '../../harness/scan';
import { createPartialState, createScrambledState } from '../sampleStates';
import { openDraft } from '../storedState';
import type { Scenario } from '../types';

/** A 3x3 with one wrong sticker on the front face. */
function createMisreadState() {
  const state = createScrambledState(3);
  const faceletIndex = getFaceletIndex(3, 'F', 1, 0);
  return paintFacelet(state, faceletIndex, state.facelets[faceletIndex] === 'R' ? 'O' : 'R');
}

const captureThreeByThree: Scenario = async (app, capture) => {
  const { t } = app;
  const state = createScrambledState(3);
  const { corners, edges } = getPieceSlots(3);
  await app.startApp();
  await openEditor(app, 3);
  await capture('01-empty');
  await app.tapControl(t('editor.holding.title'));
  await capture('02-how-to-hold');

  await openDraft(app, createPartialState(36));
  await app.tapControl(t('faces.U'));
  await capture('03-fill-offer');
  await app.tapControl(t('editor.solve'));
  await capture('04-empty-stickers');
  await app.tapControl(t('editor.flatView'));
  await app.tapControl(t('faces.D'));
  await capture('05-enlarged-face');

  await openDraft(app, createMisreadState());
  await app.tapControl(t('editor.solve'));
  await capture('06-wrong-sticker');
  await app.tapControl(t('editor.flatView'));
  await capture('07-wrong-sticker-flat');

  await openDraft(app, rotateFace(state, 'B', 1));
  await app.tapControl(t('editor.solve'));
  await capture('08-rotated-face');
  await app.tapControl(t('editor.correction.rotatedFace.action'));
  await capture('09-corrected');

  await openDraft(app, rotatePiece(state, corners[0], 1));
  await app.tapControl(t('editor.solve'));
  await capture('10-twisted-corner');
  await app.tapControl(t('editor.handFix.confirmColours'));
  await capture('11-twist-by-hand');

  await openDraft(app, swapPieces(state, edges[0], edges[1]));
  await app.tapControl(t('editor.solve'));
  await app.tapControl(t('editor.handFix.confirmColours'));
  await capture('12-swap-by-hand');
  await app.tapControl(t('editor.clear'));
  await capture('13-cleared');
};

const captureTwoByTwo: Scenario = async (app, capture) => {
  await openDraft(app, createScrambledState(2, { ...STANDARD_SCHEME, D: 'B', B: 'Y' }));
  await app.tapControl(app.t('editor.solve'));
  await capture('14-japanese-scheme');
  await openDraft(app, createSolvedState(2));
  await app.tapControl(app.t('editor.solve'));
  await capture('15-already-solved');
};

const captureFourByFour: Scenario = async (app, capture) => {
  const state = createScrambledState(4);
  await openDraft(app, rotatePiece(state, getPieceSlots(4).edges[0], 1));
  await app.tapControl(app.t('faces.R'));
  await capture('16-four-by-four');
  await app.tapControl(app.t('editor.flatView'));
  await capture('17-four-by-four-net');
  await app.tapControl(app.t('faces.U'));
  await capture('18-four-by-four-face');
  await app.tapControl(app.t('editor.solve'));
  await capture('19-equal-corrections');
  await app.tapControl(app.t('editor.clear'));
};

const captureScannedCube: Scenario = async (app, capture) => {
  await startScan(app, 3, { camera: 'rotated' });
  await scanFaces(app, 6);
  await app.waitForText(app.t('editor.rotatedFaces.title'));
  await capture('20-rotation-corrected');
  await app.tapControl(app.t('editor.rescan.title'));
  await capture('21-rescan');
  await app.tapControl(app.t('common.cancel'));
  await app.tapControl(app.t('editor.clear'));

  await startScan(app, 3, { cube: formatFacelets(createMisreadState()) });
  await scanFaces(app, 6);
  await app.waitForText(app.t('editor.title.camera'));
  await capture('22-uncertain');
  await app.tapControl(app.t('editor.flatView'));
  await capture('23-uncertain-flat');
};

export const runScenario: Scenario = async (app, capture) => {
  await captureThreeByThree(app, capture);
  await captureTwoByTwo(app, capture);
  await captureFourByFour(app, capture);
  await captureScannedCube(app, capture);
};
