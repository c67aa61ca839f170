import type { TFunction } from 'i18next';

import { getMoveDefinition } from '../cube/notation';
import type { MoveDefinition } from '../cube/notation';
import type { CubeSize, Move } from '../cube/types';

/** What the user sees from the front, for `turns` of 1 and -1. */
const QUARTER_TURN_DIRECTIONS = {
  x: ['up', 'down'],
  y: ['left', 'right'],
  z: ['clockwise', 'anticlockwise'],
} as const;

/** "Clockwise" is ambiguous for a layer that faces away from the user. */
const BACK_LAYER_DIRECTIONS = ['topEdgeRight', 'topEdgeLeft'] as const;

function getDirection({ move, face }: MoveDefinition) {
  if (move.turns === 2) return 'half';
  const [positive, negative] =
    face === 'B' ? BACK_LAYER_DIRECTIONS : QUARTER_TURN_DIRECTIONS[move.axis];
  return move.turns === 1 ? positive : negative;
}

/** For example "Turn the right side up, away from you" for `R`. */
export function getMoveSentence(t: TFunction, size: CubeSize, move: Move): string {
  const definition = getMoveDefinition(size, move.notation);
  const { kind, face } = definition;
  const layers = kind === 'rotation' ? t('moves.rotation') : t(`moves.${kind}.${face}`);
  return t(`moves.directions.${getDirection(definition)}`, { layers });
}
