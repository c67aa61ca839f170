import { containsStep, isBeginnerStageId, listGroupRanges, listStageRanges } from './steps';
import { createStickers } from '../../components/stickers';
import type { StickerCube } from '../../components/stickers';
import { getPieceSlots } from '../../cube/pieces';
import type { CubeState } from '../../cube/types';
import { getRelevantFacelets } from '../../solvers/beginner/goals';
import type { Solution } from '../../stores/types';

/** The facelet indices of the corner or edge whose colour letters are `pieceColours`. */
function findPieceFacelets({ size, facelets }: CubeState, pieceColours = ''): readonly number[] {
  const { corners, edges } = getPieceSlots(size);
  const slot = [...corners, ...edges].find(
    (indices) =>
      indices.length === pieceColours.length &&
      indices.every((index) => pieceColours.includes(facelets[index])),
  );
  return slot ?? [];
}

/**
 * Draws `state`, the cube at `stepIndex`. In the beginner method, the piece being placed is
 * highlighted and the pieces of later stages are dimmed.
 */
export function createStepStickers(
  solution: Solution,
  state: CubeState,
  stepIndex: number,
): StickerCube {
  const stage = listStageRanges(solution).find((range) => containsStep(range, stepIndex));
  if (stage === undefined || !isBeginnerStageId(stage.id)) return createStickers(state);

  const group = listGroupRanges(solution).find((range) => containsStep(range, stepIndex));
  const targetFacelets = findPieceFacelets(state, group?.targetPiece);
  const relevantFacelets = getRelevantFacelets(
    state.size,
    stage.id,
    solution.moves.slice(stepIndex),
  );
  return {
    size: state.size,
    facelets: state.facelets.map((colour, index) => ({
      colour,
      isHighlighted: targetFacelets.includes(index),
      isDimmed: !relevantFacelets.includes(index),
    })),
  };
}
