import { getFaceletLocations } from '../geometry';
import { findScheme } from '../scheme';
import { isComplete } from '../state';
import type { CubeSize, PartialCubeState } from '../types';
import { listPieceFixes, locatePieceFix } from '../validation/pieceFixes';
import type { PieceFix } from '../validation/pieceFixes';
import { findSolvabilityFault, hasAllPieces } from '../validation/solvability';
import type { SolvabilityFault } from '../validation/solvability';
import type { ValidationOptions } from '../validation/types';
import type { HandAction, HandFix } from './types';

/** True when the fix involves only top-layer pieces that the default view shows whole. */
function isFullyVisible(size: CubeSize, { slots }: PieceFix): boolean {
  const locations = getFaceletLocations(size);
  return slots.every((slot) => {
    const [firstFace, ...otherFaces] = slot.map((index) => locations[index].face);
    return firstFace === 'U' && otherFaces.every((face) => face === 'F' || face === 'R');
  });
}

function describeAction(fault: SolvabilityFault, { slots }: PieceFix): HandAction {
  switch (fault.code) {
    case 'twistedCorner':
      return { kind: 'twistCorner', isClockwise: fault.totalTwist === 2 };
    case 'flippedEdge':
      return { kind: 'flipEdge' };
    case 'swappedPieces':
      return { kind: slots[0].length === 3 ? 'swapCorners' : 'swapEdges' };
  }
}

/**
 * One change by hand that removes the first twist, flip or swap of `state`, under any colour
 * scheme. It concerns the located piece if there is one, else the URF corner, the UR edge, or the
 * UR and UF edges. Returns `null` when the cube is solvable or has a piece that is not real.
 */
export function findHandFix(
  state: PartialCubeState,
  { faceletConfidences }: ValidationOptions = {},
): HandFix | null {
  if (!isComplete(state)) return null;
  const scheme = findScheme(state);
  if (scheme === null || !hasAllPieces(state, scheme)) return null;
  const fault = findSolvabilityFault(state, scheme);
  if (fault === null) return null;

  const fixes = listPieceFixes(state, fault);
  const visibleFixes = fixes.filter((fix) => isFullyVisible(state.size, fix));
  const fix = locatePieceFix(fixes, faceletConfidences) ?? visibleFixes[0];
  return { ...describeAction(fault, fix), ...fix };
}
