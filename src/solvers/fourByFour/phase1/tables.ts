import { computeBinomial } from '../../shared/ranking';
import { buildDistanceTable } from '../../shared/tableBuilding';
import { encodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import { moveCentreMask, rankCentreMask, RIGHT_LEFT_SLOTS } from '../centreMasks';
import type { ReductionModel } from '../model';
import { MOVE_COUNT } from '../moves';

/** `reductionPhase1Distances` (1 digit): by rank of the centre mask of the R and L colours. */
export function generatePhase1Tables({ centreMasks }: ReductionModel): Tables {
  const maskCount = computeBinomial(24, 8);
  const masksByRank = new Int32Array(maskCount);
  const recordMask = (mask: number) => {
    const rank = rankCentreMask(centreMasks, mask);
    masksByRank[rank] = mask;
    return rank;
  };
  const distances = buildDistanceTable(
    maskCount,
    [recordMask(RIGHT_LEFT_SLOTS)],
    MOVE_COUNT,
    (rank, move) => recordMask(moveCentreMask(centreMasks, masksByRank[rank], move)),
  );
  return { reductionPhase1Distances: encodeIntegers(distances, 1) };
}
