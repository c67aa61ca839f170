import { memo } from 'react';

import { CubeGlow } from '../../components/CubeGlow';
import { CubeThumbnail } from '../../components/CubeThumbnail';
import { FittedSquare } from '../../components/FittedSquare';
import { createStickers } from '../../components/stickers';
import { applyMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import type { CubeSize } from '../../cube/types';

const DECORATIVE_SCRAMBLES: Record<CubeSize, string> = {
  2: "R U' F2 R' U F",
  3: "R U' F2 L D' B R2 U F'",
  4: "Rw U' F2 Uw L D' Fw B R2 U",
};
const MIN_WIDTH = 64;
const WIDTH_RATIO = 0.8;

/** The Solve tab's picture. It is a flat drawing, so start-up needs no GL context. */
export const HeroCube = memo(function HeroCube({ size }: { size: CubeSize }) {
  const state = applyMoves(createSolvedState(size), parseMoves(size, DECORATIVE_SCRAMBLES[size]));
  return (
    <FittedSquare
      minWidth={MIN_WIDTH}
      renderContent={(width) => (
        <>
          <CubeGlow />
          <CubeThumbnail stickers={createStickers(state)} width={width * WIDTH_RATIO} />
        </>
      )}
    />
  );
});
