import type { Tables } from '../types';
import { createReductionModel } from './model';
import { generatePhase1Tables } from './phase1/tables';
import { generatePhase2Tables } from './phase2/tables';
import { generatePhase3Tables } from './phase3/tables';

export function generateFourByFourTables(): Tables {
  const model = createReductionModel();
  return {
    ...generatePhase1Tables(model),
    ...generatePhase2Tables(model),
    ...generatePhase3Tables(model),
  };
}
