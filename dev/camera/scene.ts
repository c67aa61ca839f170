import { applyMoves } from '../../src/cube/moves';
import { parseMoves } from '../../src/cube/notation';
import { createSolvedState, getFaceValues, parseState } from '../../src/cube/state';
import type { Colour, CubeSize, CubeState, Face } from '../../src/cube/types';
import { getGridWidth } from '../../src/recognition/grid';

const SAMPLE_SCRAMBLES: Readonly<Record<CubeSize, string>> = {
  2: "R U' F2 R' U F' R2 U R' F U2",
  3: "D2 F' L B2 U R' D F2 L' U2 B R2 D' F U' L2 B' R D2 F",
  4: "Rw U2 F' Uw R D' Fw2 L B Uw' R2 Fw D Rw' B2 U Lw F' Dw2 R' Bw U' L2 Fw' D2 Rw2 B' Uw",
};

/** Stickers as a phone sees them indoors. */
const STICKER_SHADES: Readonly<Record<Colour, string>> = {
  W: '#d8d9d6',
  Y: '#dcc21c',
  R: '#bb2226',
  O: '#ea6a1e',
  B: '#1a58bd',
  G: '#1c9c4e',
};

export interface Scene {
  size: CubeSize;
  face: Face;
  /** `solved`, or facelet letters. Without it the cube is a scrambled sample. */
  cube: string | null;
  isDark: boolean;
  hasGlare: boolean;
  quarterTurnCount: number;
}

function getCubeState({ size, cube }: Scene): CubeState {
  if (cube === 'solved') return createSolvedState(size);
  if (cube !== null) return parseState(cube);
  return applyMoves(createSolvedState(size), parseMoves(size, SAMPLE_SCRAMBLES[size]));
}

function fillRadialGradient(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  radius: number,
  stops: string[],
) {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  stops.forEach((colour, index) => gradient.addColorStop(index / (stops.length - 1), colour));
  context.fillStyle = gradient;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

function fillRoundedSquare(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  width: number,
  radius: number,
  colour: string,
) {
  context.fillStyle = colour;
  context.beginPath();
  context.roundRect(x - width / 2, y - width / 2, width, width, radius);
  context.fill();
}

/** Draws one face behind the grid, held slightly askew. */
export function drawScene(context: CanvasRenderingContext2D, scene: Scene): void {
  const { width, height } = context.canvas;
  const state = getCubeState(scene);
  const cubeWidth = getGridWidth({ width, height });
  const cellWidth = cubeWidth / state.size;
  const getOffset = (position: number) => (position - (state.size - 1) / 2) * cellWidth * 0.98;

  fillRadialGradient(context, width / 2, height / 2, Math.max(width, height) * 0.7, [
    '#6b6155',
    '#262320',
  ]);
  context.translate(width / 2, height / 2);
  context.rotate(-0.025 + (scene.quarterTurnCount * Math.PI) / 2);
  fillRoundedSquare(context, 0, 0, cubeWidth, cellWidth * 0.14, '#0d0d0e');
  getFaceValues(state, scene.face).forEach((colour, index) => {
    const x = getOffset(index % state.size);
    const y = getOffset(Math.floor(index / state.size));
    fillRoundedSquare(context, x, y, cellWidth * 0.86, cellWidth * 0.12, STICKER_SHADES[colour]);
  });
  context.resetTransform();

  if (scene.hasGlare) {
    const offset = getOffset(0) + cellWidth * 0.2;
    fillRadialGradient(context, width / 2 + offset, height / 2 + offset, cellWidth * 0.5, [
      '#ffff',
      '#fffe',
      '#fff0',
    ]);
  }
  if (scene.isDark) {
    context.fillStyle = '#000c';
    context.fillRect(0, 0, width, height);
  }
}
