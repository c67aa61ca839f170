import type { Move } from '../../cube/types';
import type { Stage, StageId } from '../types';
import { isWide, isWideQuarterTurn } from './moves';

function createStage(id: StageId, stepCount: number): Stage {
  return { id, groups: stepCount === 0 ? [] : [{ stepCount }] };
}

/**
 * Partitions any solution. Only a wide quarter turn moves a centre to another axis, so after the
 * last one every centre is on its own face or the opposite one. After the last wide move the cube
 * is reduced.
 */
export function listStages(moves: readonly Move[]): Stage[] {
  const centresEnd = moves.map(isWideQuarterTurn).lastIndexOf(true) + 1;
  const reductionEnd = moves.map(isWide).lastIndexOf(true) + 1;
  return [
    createStage('centres', centresEnd),
    createStage('edgePairing', reductionEnd - centresEnd),
    createStage('threeByThree', moves.length - reductionEnd),
  ];
}
