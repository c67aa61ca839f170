import { getPieceCatalogues } from '../pieceCatalogue';
import type { PieceCatalogue } from '../pieceCatalogue';
import { getPieceSlots } from '../pieces';
import { listSchemeOrientations, NON_STANDARD_SCHEMES } from '../scheme';
import { isComplete, STANDARD_SCHEME } from '../state';
import { COLOURS, FACES } from '../types';
import type { ColourScheme, PartialCubeState } from '../types';
import { findCentreConflicts, findPieceConflicts } from '../validation/conflicts';
import { computePlacementParity } from '../validation/solvability';
import { findSlotOptions, listCompletions } from './placements';
import type { Completion, SlotOptions } from './placements';
import type { DeterminedFacelet } from './types';

/** What is known about the corners or the edges. `completions` is `null` when there are many. */
interface PieceDeduction {
  readonly catalogue: PieceCatalogue;
  readonly options: SlotOptions;
  readonly completions: readonly Completion[] | null;
}

function deducePieces(state: PartialCubeState, scheme: ColourScheme): PieceDeduction[] {
  return getPieceCatalogues(state.size, scheme).map((catalogue) => {
    const options = findSlotOptions(state, catalogue);
    const completions = listCompletions(options, catalogue.orientationCount);
    return { catalogue, options, completions };
  });
}

/** Keeps the completions whose permutation parity the other piece type can match. */
function requireEqualParity(deduction: PieceDeduction, other: PieceDeduction): PieceDeduction {
  if (deduction.completions === null || other.completions === null) return deduction;
  const parities = other.completions.map(computePlacementParity);
  const completions = deduction.completions.filter((completion) =>
    parities.includes(computePlacementParity(completion)),
  );
  return { ...deduction, completions };
}

function listPieceFacelets(
  { facelets }: PartialCubeState,
  { catalogue, options, completions }: PieceDeduction,
): DeterminedFacelet[] {
  const determined: DeterminedFacelet[] = [];
  catalogue.slots.forEach((slot, slotIndex) => {
    const placements = completions?.map((chosen) => chosen[slotIndex]) ?? options[slotIndex];
    slot.forEach((index, offset) => {
      if (facelets[index] !== null) return;
      const colour = placements[0].colours[offset];
      if (placements.every(({ colours }) => colours[offset] === colour)) {
        determined.push({ index, colour });
      }
    });
  });
  return determined;
}

/** The orientations of `scheme` that agree with the entered centres. Only a 3x3 restricts them. */
function listPossibleOrientations(
  { size, facelets }: PartialCubeState,
  scheme: ColourScheme,
): ColourScheme[] {
  if (size !== 3) return [scheme];
  const centreColours = getPieceSlots(3).centres.map((index) => facelets[index]);
  return listSchemeOrientations(scheme).filter((oriented) =>
    centreColours.every((colour, index) => colour === null || colour === oriented[FACES[index]]),
  );
}

function listCentreFacelets(
  { size, facelets }: PartialCubeState,
  orientations: readonly ColourScheme[],
): DeterminedFacelet[] {
  const { centres } = getPieceSlots(size);
  const incompleteColours = COLOURS.filter(
    (colour) =>
      centres.filter((index) => facelets[index] === colour).length <
      centres.length / COLOURS.length,
  );
  return centres.flatMap((index, centreIndex) => {
    if (facelets[index] !== null) return [];
    const colours =
      size === 3 ? orientations.map((scheme) => scheme[FACES[centreIndex]]) : incompleteColours;
    return new Set(colours).size === 1 ? [{ index, colour: colours[0] }] : [];
  });
}

/** Returns `null` when the entered facelets rule out `scheme`. */
function deduceFacelets(state: PartialCubeState, scheme: ColourScheme): DeterminedFacelet[] | null {
  if (findPieceConflicts(state, scheme).length > 0) return null;
  const orientations = listPossibleOrientations(state, scheme);
  if (orientations.length === 0) return null;

  const [corners, edges] = deducePieces(state, orientations[0]);
  // Parity is defined relative to the centres.
  const deductions =
    state.size === 3 && orientations.length === 1
      ? [requireEqualParity(corners, edges), requireEqualParity(edges, corners)]
      : [corners, edges];
  if (deductions.some(({ completions }) => completions?.length === 0)) return null;

  return [
    ...deductions.flatMap((deduction) => listPieceFacelets(state, deduction)),
    ...listCentreFacelets(state, orientations),
  ].sort((a, b) => a.index - b.index);
}

/**
 * The empty facelets that can have only one colour on a solvable cube, ascending by index. No
 * scheme is assumed: every scheme that the entered facelets allow must give the same colour. Empty
 * when the entered facelets are found to contradict each other.
 */
export function findDeterminedFacelets(state: PartialCubeState): DeterminedFacelet[] {
  if (isComplete(state) || findCentreConflicts(state).length > 0) return [];
  let agreed: DeterminedFacelet[] | undefined;
  for (const scheme of [STANDARD_SCHEME, ...NON_STANDARD_SCHEMES]) {
    const deduced = deduceFacelets(state, scheme);
    if (deduced === null) continue;
    agreed = (agreed ?? deduced).filter(({ index, colour }) =>
      deduced.some((other) => other.index === index && other.colour === colour),
    );
    if (agreed.length === 0) break;
  }
  return agreed ?? [];
}
