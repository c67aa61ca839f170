import * as fc from 'fast-check';

import { createEditorStore } from './editorStore';
import { createSolvedState } from '../../cube/state';
import { COLOURS } from '../../cube/types';
import type { CubeDraft } from '../../stores/types';

const { facelets } = createSolvedState(2);
const SCANNED_DRAFT: CubeDraft = {
  id: 'first',
  size: 2,
  facelets,
  source: 'camera',
  updatedAt: '2026-01-01T00:00:00.000Z',
  scanFaces: [],
  faceletConfidences: facelets.map(() => 0.5),
  rotatedFaces: ['U'],
};

function setUpStore() {
  const saveDraft = jest.fn();
  return { getState: createEditorStore(SCANNED_DRAFT, saveDraft).getState, saveDraft };
}

test('painting saves the selected colour with confidence 1', () => {
  const { getState, saveDraft } = setUpStore();
  getState().selectColour('B');
  getState().paintFacelet(3);
  const [savedDraft] = saveDraft.mock.lastCall;
  expect([savedDraft.facelets[3], savedDraft.faceletConfidences[3]]).toEqual(['B', 1]);
});

test('painting a scanned facelet in its own colour confirms it', () => {
  const { getState } = setUpStore();
  getState().paintFacelet(0);
  expect(getState().draft.faceletConfidences[0]).toBe(1);
});

test('a paint that changes nothing adds no undo step', () => {
  const { getState } = setUpStore();
  getState().paintFacelet(0);
  getState().paintFacelet(0);
  expect(getState().undoStack).toHaveLength(1);
});

test('a correction confirms only the facelets that it changes', () => {
  const { getState } = setUpStore();
  getState().replaceFacelets(['R', ...facelets.slice(1)], 'correction');
  expect(getState().draft.faceletConfidences.slice(0, 2)).toEqual([1, 0.5]);
});

test('Clear discards the stored draft', () => {
  const { getState, saveDraft } = setUpStore();
  getState().clear();
  expect(saveDraft).toHaveBeenLastCalledWith(null);
});

test('undoing any sequence of paints and clears saves the initial draft', () => {
  const arbitraryPaint = fc.tuple(fc.nat(facelets.length - 1), fc.constantFrom(...COLOURS));
  fc.assert(
    fc.property(fc.array(fc.option(arbitraryPaint), { minLength: 1 }), (paints) => {
      const { getState, saveDraft } = setUpStore();
      for (const paint of paints) {
        if (paint === null) {
          getState().clear();
        } else {
          getState().selectColour(paint[1]);
          getState().paintFacelet(paint[0]);
        }
      }
      paints.forEach(() => getState().undo());
      expect(saveDraft).toHaveBeenLastCalledWith(SCANNED_DRAFT);
    }),
    { seed: 1 },
  );
});

test('a rescan can be undone', () => {
  const { getState } = setUpStore();
  getState().adoptDraft({ ...SCANNED_DRAFT, facelets: [...facelets].reverse() });
  getState().undo();
  expect(getState().draft).toBe(SCANNED_DRAFT);
});

test('a draft with another id empties the undo stack', () => {
  const { getState } = setUpStore();
  getState().paintFacelet(5);
  getState().adoptDraft({ ...SCANNED_DRAFT, id: 'second' });
  expect(getState()).toMatchObject({ draft: { id: 'second' }, undoStack: [] });
});
