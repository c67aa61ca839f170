import { applyScan, createPendingScan } from './scanDraft';
import { createEmptyState, formatFacelets } from '../../cube/state';

const GREEN = [22, 160, 82];
const BLUE = [16, 78, 178];

const emptyDraft = {
  ...createEmptyState(2),
  scanFaces: [],
  faceletConfidences: new Array(24).fill(1),
};

function scanFace(draft, face, rgb) {
  const pending = createPendingScan(draft, face, new Array(4).fill(rgb), false);
  return applyScan(draft, pending, pending.estimate);
}

function paintFacelet(draft, index, colour) {
  return {
    ...draft,
    facelets: draft.facelets.with(index, colour),
    faceletConfidences: draft.faceletConfidences.with(index, 1),
  };
}

test('a capture fills only its own face', () => {
  expect(formatFacelets(scanFace(emptyDraft, 'F', GREEN))).toBe('........GGGG............');
});

test('paint on a scanned face survives the capture of another face', () => {
  const painted = paintFacelet(scanFace(emptyDraft, 'F', GREEN), 8, 'R');

  expect(formatFacelets(scanFace(painted, 'R', BLUE))).toBe('....BBBBRGGG............');
});

test('a rescan replaces the paint on its own face', () => {
  const painted = paintFacelet(scanFace(emptyDraft, 'F', GREEN), 8, 'R');

  expect(formatFacelets(scanFace(painted, 'F', BLUE))).toBe('........BBBB............');
});
