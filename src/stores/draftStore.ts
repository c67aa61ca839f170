import * as v from 'valibot';

import { createPersistedStore } from './persistence/createPersistedStore';
import type { StoredFormat } from './persistence/createPersistedStore';
import type { Database } from './persistence/database';
import { decodeWith } from './persistence/schemas';
import type { CubeDraft } from './types';
import { formatFacelets, parseFacelets } from '../cube/state';
import { COLOURS, FACES } from '../cube/types';

export interface DraftState {
  draft: CubeDraft | null;
  /** Stamps `updatedAt`. `null` discards the draft. */
  setDraft(draft: CubeDraft | null): void;
}

const ScanCellSchema = v.object({
  rgb: v.tuple([v.number(), v.number(), v.number()]),
  colour: v.picklist(COLOURS),
  confidence: v.number(),
});

const ScanFaceSchema = v.object({
  face: v.picklist(FACES),
  cells: v.array(ScanCellSchema),
  capturedAt: v.string(),
});

const DraftSchema = v.pipe(
  v.object({
    id: v.string(),
    facelets: v.string(),
    source: v.picklist(['camera', 'manual']),
    updatedAt: v.pipe(v.string(), v.isoTimestamp()),
    scanFaces: v.pipe(v.array(ScanFaceSchema), v.maxLength(FACES.length)),
    faceletConfidences: v.array(v.number()),
    rotatedFaces: v.array(v.picklist(FACES)),
  }),
  decodeWith((stored): CubeDraft => ({ ...stored, ...parseFacelets(stored.facelets) })),
  v.check(({ facelets, faceletConfidences }) => faceletConfidences.length === facelets.length),
  v.check(({ size, scanFaces }) => scanFaces.every(({ cells }) => cells.length === size * size)),
);

const DRAFT_FORMAT: StoredFormat<DraftState> = {
  name: 'draft',
  schema: v.object({ draft: v.nullable(DraftSchema) }),
  encode: ({ draft }) => ({ draft: draft && { ...draft, facelets: formatFacelets(draft) } }),
};

export function createDraftStore(database: Database) {
  return createPersistedStore(database, DRAFT_FORMAT, (set) => ({
    draft: null,
    setDraft: (draft) =>
      void set({ draft: draft && { ...draft, updatedAt: new Date().toISOString() } }),
  }));
}
