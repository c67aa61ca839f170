import type { Arrangement } from '../../cube/arrangement';
import { getFaceletIndexAt, getFaceletLocations } from '../../cube/geometry';
import type { Permutation } from '../../cube/moves';
import { getOrientations } from '../../cube/orientations';
import type { Slot } from '../../cube/pieces';
import type { CubeSize, Vector } from '../../cube/types';

/** A rotation or reflection of the whole cube. */
export interface Symmetry {
  /** The image of each facelet index. */
  readonly faceletImages: Permutation;
  readonly isReflection: boolean;
}

/** The 16 symmetries that map the U-D axis onto itself, identity first. */
export function listUpDownSymmetries(size: CubeSize): Symmetry[] {
  const locations = getFaceletLocations(size);
  const reflectVector = ([x, y, z]: Vector): Vector => [-x, y, z];
  const reflection = locations.map(({ position, normal }) =>
    getFaceletIndexAt(size, reflectVector(position), reflectVector(normal)),
  );
  return getOrientations(size)
    .filter(({ permutation }) => 'UD'.includes(locations[permutation[0]].face))
    .flatMap(({ permutation }) => [
      { faceletImages: permutation, isReflection: false },
      { faceletImages: permutation.map((image) => reflection[image]), isReflection: true },
    ]);
}

/** The index of "`first`, then `second`", at `first * symmetries.length + second`. */
export function buildSymmetryProducts(symmetries: readonly Symmetry[]): number[] {
  const keys = symmetries.map(({ faceletImages }) => faceletImages.join());
  return symmetries.flatMap((first) =>
    symmetries.map((second) =>
      keys.indexOf(first.faceletImages.map((image) => second.faceletImages[image]).join()),
    ),
  );
}

/** Maps an arrangement to its conjugate: the one made by the images of the moves that made it. */
export type Conjugator = (arrangement: Arrangement) => Arrangement;

/** `symmetry` must keep `slots` among themselves. */
export function createConjugator(slots: readonly Slot[], symmetry: Symmetry): Conjugator {
  const orientationCount = slots[0].length;
  const direction = symmetry.isReflection ? -1 : 1;
  const images = slots.map(([firstFacelet]) => {
    const faceletImage = symmetry.faceletImages[firstFacelet];
    const slot = slots.findIndex((candidate) => candidate.includes(faceletImage));
    return { slot, offset: slots[slot].indexOf(faceletImage) };
  });

  return (arrangement) => {
    const permutation = [...arrangement.permutation];
    const orientation = [...arrangement.orientation];
    images.forEach((slotImage, slot) => {
      const pieceImage = images[arrangement.permutation[slot]];
      const offset =
        slotImage.offset + direction * arrangement.orientation[slot] - pieceImage.offset;
      permutation[slotImage.slot] = pieceImage.slot;
      orientation[slotImage.slot] = (offset + 2 * orientationCount) % orientationCount;
    });
    return { permutation, orientation };
  };
}

/** The values of a coordinate, grouped into classes of conjugates. */
export interface SymmetryClasses {
  /** The lowest value of each class, ascending. */
  readonly representatives: readonly number[];
  /** For each class, the symmetries that map its representative onto itself. */
  readonly stabilisers: readonly (readonly number[])[];
  /** For each value, `class * symmetryCount + symmetry`; `symmetry` maps it to the representative. */
  readonly symmetryCoordinates: Int32Array;
}

export function buildSymmetryClasses(
  valueCount: number,
  symmetryCount: number,
  conjugateValue: (value: number, symmetry: number) => number,
): SymmetryClasses {
  const representatives: number[] = [];
  const stabilisers: number[][] = [];
  const symmetryCoordinates = new Int32Array(valueCount);
  for (let value = 0; value < valueCount; value++) {
    const conjugates = Array.from({ length: symmetryCount }, (_, symmetry) =>
      conjugateValue(value, symmetry),
    );
    const representative = Math.min(...conjugates);
    if (representative === value) {
      symmetryCoordinates[value] = representatives.length * symmetryCount;
      representatives.push(value);
      stabilisers.push([...conjugates.keys()].filter((symmetry) => conjugates[symmetry] === value));
    } else {
      symmetryCoordinates[value] =
        symmetryCoordinates[representative] + conjugates.indexOf(representative);
    }
  }
  return { representatives, stabilisers, symmetryCoordinates };
}
