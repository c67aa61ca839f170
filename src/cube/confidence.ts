/** Scan confidence from 0 to 1 by facelet index. `null` is a facelet that was not scanned. */
export type FaceletConfidences = readonly (number | null)[];

/** A facelet below this confidence is doubtful, and gets a dashed outline. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;

/** A facelet that was not scanned has confidence 1. */
export function getConfidence(confidences: FaceletConfidences | undefined, index: number): number {
  return confidences?.[index] ?? 1;
}

export function hasLowConfidence(
  confidences: FaceletConfidences | undefined,
  index: number,
): boolean {
  return getConfidence(confidences, index) < LOW_CONFIDENCE_THRESHOLD;
}
