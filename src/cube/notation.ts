import { createRange, FACE_BASES, memoiseBySize } from './geometry';
import { AXES, FACES } from './types';
import type { Axis, CubeSize, Face, Move, Turns } from './types';

/** `R` is `outer`, `Rw` is `wide`, `M` and `2R` are `slice`, and `x` is `rotation`. */
export type MoveKind = 'outer' | 'wide' | 'slice' | 'rotation';

/** A move as its notation reads: `faceTurns` is viewed from `face`, not from the axis. */
export interface MoveDefinition {
  readonly move: Move;
  readonly kind: MoveKind;
  readonly face: Face;
  readonly faceTurns: Turns;
}

interface MoveFamily {
  readonly symbol: string;
  readonly kind: MoveKind;
  readonly face: Face;
  /** Distances of the turning layers from `face`. */
  readonly depths: readonly number[];
}

const SUFFIXES: readonly (readonly [suffix: string, faceTurns: Turns])[] = [
  ['', 1],
  ['2', 2],
  ["'", -1],
];

function listMoveFamilies(size: CubeSize): MoveFamily[] {
  const createFamilies = (
    kind: MoveKind,
    depths: number[],
    faces: readonly Face[],
    getSymbol: (face: Face, index: number) => string,
  ) => faces.map((face, index) => ({ symbol: getSymbol(face, index), kind, face, depths }));

  const families = [
    ...createFamilies('outer', [0], FACES, (face) => face),
    ...createFamilies('rotation', createRange(size), ['R', 'U', 'F'], (_, index) => AXES[index]),
  ];
  if (size === 3) {
    families.push(...createFamilies('slice', [1], ['L', 'D', 'F'], (_, index) => 'MES'[index]));
  }
  if (size === 4) {
    families.push(...createFamilies('wide', [0, 1], FACES, (face) => `${face}w`));
    families.push(...createFamilies('slice', [1], FACES, (face) => `2${face}`));
  }
  return families;
}

export function invertTurns(turns: Turns): Turns {
  if (turns === 2) return 2;
  return turns === 1 ? -1 : 1;
}

function defineMoves(size: CubeSize, { symbol, kind, face, depths }: MoveFamily): MoveDefinition[] {
  const { normal } = FACE_BASES[face];
  const axisIndex = normal.findIndex((component) => component !== 0);
  const isPositiveFace = normal[axisIndex] > 0;
  const layers = isPositiveFace ? depths.map((depth) => size - 1 - depth).reverse() : depths;
  return SUFFIXES.map(([suffix, faceTurns]) => {
    const turns = isPositiveFace ? faceTurns : invertTurns(faceTurns);
    const move = { notation: symbol + suffix, axis: AXES[axisIndex], layers, turns };
    return { move, kind, face, faceTurns };
  });
}

const getDefinitionsByNotation = memoiseBySize((size) => {
  const definitions = listMoveFamilies(size).flatMap((family) => defineMoves(size, family));
  return new Map(definitions.map((definition) => [definition.move.notation, definition]));
});

/** Throws when `size` has no move with this notation. */
export function getMoveDefinition(size: CubeSize, notation: string): MoveDefinition {
  const definition = getDefinitionsByNotation(size).get(notation);
  if (definition === undefined) {
    throw new Error(`Unknown move notation "${notation}" for size ${size}`);
  }
  return definition;
}

/** Outer moves are in the order U, U2, U', R, R2, R', F, …, B'; wide moves follow the same order. */
export function listMoves(size: CubeSize, kinds: readonly MoveKind[]): Move[] {
  return Array.from(getDefinitionsByNotation(size).values())
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ move }) => move);
}

/** The move that turns `layers` (ascending). Throws when the notation has no such move. */
export function getMoveByLayers(
  size: CubeSize,
  axis: Axis,
  layers: readonly number[],
  turns: Turns,
): Move {
  for (const { move } of getDefinitionsByNotation(size).values()) {
    if (move.axis === axis && move.turns === turns && move.layers.join() === layers.join()) {
      return move;
    }
  }
  throw new Error(`No move turns layers [${layers.join()}] of axis ${axis} for size ${size}`);
}

export function parseMove(size: CubeSize, notation: string): Move {
  return getMoveDefinition(size, notation).move;
}

/** Parses white-space-separated notation, for example `parseMoves(4, "R U2 Fw'")`. */
export function parseMoves(size: CubeSize, text: string): Move[] {
  return (text.match(/\S+/g) ?? []).map((notation) => parseMove(size, notation));
}

export function formatMoves(moves: readonly Move[]): string {
  return moves.map(({ notation }) => notation).join(' ');
}
