import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getFaceVisibility } from '../../components/cube3d/camera';
import { FACE_BASES, getFaceFaceletIndices, getFaceletIndex } from '../../cube/geometry';
import { getPieceSlots } from '../../cube/pieces';
import { findCorrections } from '../../cube/repair/corrections';
import { STANDARD_SCHEME, createSolvedState } from '../../cube/state';
import en from '../../locales/en.json';
import { readProjection, waitForCube } from '../../../test/support/cubeView';
import {
  paintFacelets,
  pressLabel,
  readHighlightedIndices,
  readStoredDraft,
  resumeDraft,
} from '../../../test/support/editor';
import {
  paintFacelet,
  recolour,
  rotateFace,
  rotatePiece,
  swapPieces,
} from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';

const { corners, edges } = getPieceSlots(3);
const SOLVED_STATE = createSolvedState(3);
const SCRAMBLED_STATE = createRandomState(3, createSeededRandom(1));
const SCRAMBLED_TWO_BY_TWO = createRandomState(2, createSeededRandom(1));

async function solveDraft(state) {
  const services = await resumeDraft(state);
  pressLabel('Solve');
  return services;
}

async function expectStoredState(services, state) {
  await waitFor(async () => expect(await readStoredDraft(services)).toMatchObject(state));
}

describe('messages', () => {
  test.each([
    ['1 sticker is still empty', paintFacelet(SOLVED_STATE, 0, null)],
    ['The centres do not fit', swapPieces(SCRAMBLED_STATE, [4], [22])],
    ['Impossible piece', swapPieces(SOLVED_STATE, [1], [28])],
    ['Flipped edge', rotatePiece(SCRAMBLED_STATE, edges[0], 1)],
    ['Two pieces swapped', swapPieces(SCRAMBLED_STATE, edges[0], edges[1])],
    ['Cube is already solved', SOLVED_STATE],
  ])('Solve reports "%s"', async (expectedMessage, state) => {
    await solveDraft(state);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a paint removes the message', async () => {
    await solveDraft(rotatePiece(SCRAMBLED_STATE, edges[0], 1));
    await paintFacelets(3, [{ faceletIndex: 4, colour: 'R' }]);
    expect(screen.queryByText('Flipped edge')).toBeNull();
  });

  test('Done on a solved cube discards the draft', async () => {
    const services = await solveDraft(SOLVED_STATE);
    pressLabel('Done');
    await waitFor(async () => expect(await readStoredDraft(services)).toBeNull());
  });
});

describe('corrections', () => {
  const wrongIndex = getFaceletIndex(3, 'B', 2, 0);
  const wrongState = paintFacelet(SOLVED_STATE, wrongIndex, 'G');

  test('a wrong sticker is marked and its colour is suggested', async () => {
    await solveDraft(wrongState);
    expect(screen.getByText(/The marked sticker is probably blue/)).toBeVisible();
    expect(await readHighlightedIndices()).toEqual([wrongIndex]);
  });

  test('the cube turns to show a marked sticker on the back', async () => {
    await solveDraft(wrongState);
    await waitForCube();
    expect(getFaceVisibility(readProjection().orientation, FACE_BASES.B.normal)).toBeGreaterThan(0);
  });

  test('a suggestion is not applied before it is pressed', async () => {
    await solveDraft(wrongState);
    expect(screen.getByText('10 / 9')).toBeVisible();
  });

  test('one press applies the suggestion', async () => {
    const services = await solveDraft(wrongState);
    pressLabel('Change it to blue');
    await expectStoredState(services, SOLVED_STATE);
  });

  test('undoing a correction brings the suggestion back', async () => {
    await solveDraft(wrongState);
    pressLabel('Change it to blue');
    fireEvent.press(screen.getByText('Undo'));
    expect(screen.getByLabelText('Change it to blue')).toBeVisible();
  });

  test('a rotated face is marked whole', async () => {
    await solveDraft(rotateFace(SCRAMBLED_STATE, 'D', 2));
    expect(screen.getByText(/The marked face \(Bottom\)/)).toBeVisible();
    expect(await readHighlightedIndices()).toEqual(getFaceFaceletIndices(3, 'D'));
  });

  describe('that fit equally well', () => {
    const [wing] = getPieceSlots(4).edges;
    const state = rotatePiece(createRandomState(4, createSeededRandom(1)), wing, 1);
    const corrections = findCorrections(state);

    test('are all marked, and said to be equal', async () => {
      await solveDraft(state);
      const expectedIndices = corrections.flatMap(({ faceletIndices }) => faceletIndices);
      expect(screen.getByText(/^2 corrections fit equally well/)).toBeVisible();
      expect(new Set(await readHighlightedIndices())).toEqual(new Set(expectedIndices));
    });

    test('can each be selected and applied', async () => {
      const services = await solveDraft(state);
      pressLabel(/^Correction 1 of 2/);
      pressLabel('Swap the two stickers');
      await expectStoredState(services, corrections[1].state);
    });
  });
});

describe('a cube that turning cannot solve', () => {
  const twistedState = rotatePiece(SCRAMBLED_STATE, corners[3], 1);

  test('a scrambled one asks for a check of every corner', async () => {
    await solveDraft(twistedState);
    expect(screen.getByText(/It could be any corner/)).toBeVisible();
    expect(await readHighlightedIndices()).toHaveLength(24);
  });

  test('a nearly solved one points at its corner', async () => {
    await solveDraft(rotatePiece(SOLVED_STATE, corners[3], 1));
    expect(new Set(await readHighlightedIndices())).toEqual(new Set(corners[3]));
  });

  test('confirming the colours names one piece and a direction', async () => {
    const corner = corners.find((slot) => slot.includes(8));
    await solveDraft(rotatePiece(SOLVED_STATE, corner, 1));
    pressLabel('The colours match my cube');
    expect(screen.getByText('Turning cannot solve this cube')).toBeVisible();
    expect(screen.getByText(/white–red–green corner one step anticlockwise/)).toBeVisible();
  });

  test('continuing after the fix opens the Player', async () => {
    await solveDraft(rotatePiece(SCRAMBLED_TWO_BY_TWO, getPieceSlots(2).corners[0], 1));
    pressLabel('The colours match my cube');
    pressLabel('I have fixed it, continue');
    expect(await screen.findByLabelText(en.player.next)).toBeVisible();
  });

  test('a second fault is reported after the first fix', async () => {
    await solveDraft(rotatePiece(twistedState, edges[0], 1));
    pressLabel('The colours match my cube');
    pressLabel('I have fixed it, continue');
    expect(screen.getByText('Flipped edge')).toBeVisible();
  });
});

describe('a non-standard arrangement', () => {
  const state = recolour(SCRAMBLED_TWO_BY_TWO, { ...STANDARD_SCHEME, R: 'O', L: 'R' });

  test('is named, and not solved', async () => {
    await solveDraft(state);
    expect(screen.getByText('Mirrored colour arrangement')).toBeVisible();
  });

  test('is solved after "My cube is like this"', async () => {
    await solveDraft(state);
    pressLabel('My cube is like this');
    expect(await screen.findByLabelText(en.player.next)).toBeVisible();
  });
});
