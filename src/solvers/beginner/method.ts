import type { CubeSize } from '../../cube/types';
import type { AlgorithmId, BeginnerStageId } from '../types';

/** Every algorithm keeps the goals of the stages before the one that uses it. */
export const ALGORITHMS: Readonly<Record<AlgorithmId, string>> = {
  rightTrigger: "R U R'",
  leftTrigger: "L' U' L",
  edgeInsertRight: "U R U' R' U' F' U F",
  edgeInsertLeft: "U' L' U L U F U' F'",
  edgeFlip: "F R U R' U' F'",
  sune: "R U R' U R U2 R'",
  cornerCycle: "R' F R' B2 R F' R' B2 R2",
  edgeCycle: "F2 U L R' F2 L' R U F2",
};

export interface StageGoal {
  readonly pieceType: 'corners' | 'edges';
  /** Bottom and middle pieces are solved one at a time, top pieces all together. */
  readonly layer: 'bottom' | 'middle' | 'top';
  /** `oriented` asks only that the pieces show the top colour on top. */
  readonly condition: 'oriented' | 'solved';
}

export interface StageDefinition {
  readonly id: BeginnerStageId;
  readonly goal: StageGoal;
  /** The faces that may turn outside an algorithm. Only U may combine with algorithms. */
  readonly setUpFaces: string;
  /** Each may be applied from any of the four sides, after a `y` rotation. */
  readonly algorithmIds: readonly AlgorithmId[];
}

const CROSS: StageDefinition = {
  id: 'cross',
  goal: { pieceType: 'edges', layer: 'bottom', condition: 'solved' },
  setUpFaces: 'UFRLDB',
  algorithmIds: [],
};

const FIRST_LAYER_CORNERS: StageDefinition = {
  id: 'firstLayerCorners',
  goal: { pieceType: 'corners', layer: 'bottom', condition: 'solved' },
  setUpFaces: 'U',
  algorithmIds: ['rightTrigger', 'leftTrigger'],
};

const MIDDLE_EDGES: StageDefinition = {
  id: 'middleEdges',
  goal: { pieceType: 'edges', layer: 'middle', condition: 'solved' },
  setUpFaces: 'U',
  algorithmIds: ['edgeInsertRight', 'edgeInsertLeft'],
};

const LAST_LAYER_CROSS: StageDefinition = {
  id: 'lastLayerCross',
  goal: { pieceType: 'edges', layer: 'top', condition: 'oriented' },
  setUpFaces: '',
  algorithmIds: ['edgeFlip'],
};

const ORIENT_LAST_LAYER: StageDefinition = {
  id: 'orientLastLayer',
  goal: { pieceType: 'corners', layer: 'top', condition: 'oriented' },
  setUpFaces: '',
  algorithmIds: ['sune'],
};

const PERMUTE_CORNERS: StageDefinition = {
  id: 'permuteCorners',
  goal: { pieceType: 'corners', layer: 'top', condition: 'solved' },
  setUpFaces: 'U',
  algorithmIds: ['cornerCycle'],
};

const PERMUTE_EDGES: StageDefinition = {
  id: 'permuteEdges',
  goal: { pieceType: 'edges', layer: 'top', condition: 'solved' },
  setUpFaces: '',
  algorithmIds: ['edgeCycle'],
};

const STAGES_BY_SIZE: Partial<Record<CubeSize, readonly StageDefinition[]>> = {
  2: [{ ...FIRST_LAYER_CORNERS, id: 'firstLayer' }, ORIENT_LAST_LAYER, PERMUTE_CORNERS],
  3: [
    CROSS,
    FIRST_LAYER_CORNERS,
    MIDDLE_EDGES,
    LAST_LAYER_CROSS,
    ORIENT_LAST_LAYER,
    PERMUTE_CORNERS,
    PERMUTE_EDGES,
  ],
};

/** Throws for a size that has no beginner method. */
export function getStageDefinitions(size: CubeSize): readonly StageDefinition[] {
  const stages = STAGES_BY_SIZE[size];
  if (stages === undefined) {
    throw new Error(`The beginner method supports sizes 2 and 3, received size ${size}`);
  }
  return stages;
}
