/**
 * Two neighbouring pieces are in contact along one pair of adjacent facelets, or along two pairs on
 * an edge of the cube. A contact mismatches unless each of its pairs has one colour. The mismatch
 * count weighs a contact by its number of pairs: it is 0 on a solved cube and at most 144.
 */
import { createRange, getFaceletCount, getFaceletLocations } from '../../../cube/geometry';
import { getMovePermutation } from '../../../cube/moves';
import type { Permutation } from '../../../cube/moves';
import type { Move } from '../../../cube/types';

/** A move separates 16 pairs of facelets, so it lowers the mismatch count by at most 16. */
export const MAX_MISMATCHES_PER_MOVE = 16;

type FaceletPair = readonly [first: number, second: number];

/** Facelet indices: two for each single contact, and four for each double contact. */
export interface Contacts {
  readonly singles: readonly number[];
  readonly doubles: readonly number[];
}

export interface MoveEffect {
  readonly permutation: Permutation;
  /** The contacts that the move breaks and those that it makes, by facelet index before it. */
  readonly brokenContacts: Contacts;
  readonly madeContacts: Contacts;
}

function areAdjacent(firstIndex: number, secondIndex: number): boolean {
  const locations = getFaceletLocations(4);
  const first = locations[firstIndex];
  const second = locations[secondIndex];
  const distance = Math.abs(first.row - second.row) + Math.abs(first.column - second.column);
  return first.face === second.face && distance === 1;
}

export function listAdjacentPairs(): FaceletPair[] {
  const faceletCount = getFaceletCount(4);
  return createRange(faceletCount).flatMap((first) =>
    [first + 1, first + 4]
      .filter((second) => second < faceletCount && areAdjacent(first, second))
      .map((second): FaceletPair => [first, second]),
  );
}

export function groupIntoContacts(pairs: readonly FaceletPair[]): Contacts {
  const locations = getFaceletLocations(4);
  const indicesByPieces = new Map<string, number[]>();
  for (const pair of pairs) {
    const key = pair
      .map((index) => locations[index].position.join())
      .sort()
      .join();
    indicesByPieces.set(key, [...(indicesByPieces.get(key) ?? []), ...pair]);
  }
  const contacts = [...indicesByPieces.values()];
  return {
    singles: contacts.filter((indices) => indices.length === 2).flat(),
    doubles: contacts.filter((indices) => indices.length === 4).flat(),
  };
}

export function describeMove(move: Move, adjacentPairs: readonly FaceletPair[]): MoveEffect {
  const permutation = getMovePermutation(4, move);
  // A move breaks the contacts along one cut, and makes new ones at the same facelet positions.
  const brokenContacts = groupIntoContacts(
    adjacentPairs.filter(
      ([first, second]) => !areAdjacent(permutation[first], permutation[second]),
    ),
  );
  const madeContacts = {
    singles: brokenContacts.singles.map((index) => permutation[index]),
    doubles: brokenContacts.doubles.map((index) => permutation[index]),
  };
  return { permutation, brokenContacts, madeContacts };
}

export function countMismatches(
  colours: readonly number[],
  { singles, doubles }: Contacts,
): number {
  let count = 0;
  for (let index = singles.length - 2; index >= 0; index -= 2) {
    if (colours[singles[index]] !== colours[singles[index + 1]]) count += 1;
  }
  for (let index = doubles.length - 4; index >= 0; index -= 4) {
    const isMismatch =
      colours[doubles[index]] !== colours[doubles[index + 1]] ||
      colours[doubles[index + 2]] !== colours[doubles[index + 3]];
    if (isMismatch) count += 2;
  }
  return count;
}
