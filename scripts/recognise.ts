/**
 * Reads one scan per line of standard input, as `{"rgb":[[r,g,b],…]}` or `{"photoDirectory":"…"}`,
 * and prints its colours. See docs/recognition.md.
 */
import { runMain } from './lib/commandLine';
import { processLines } from './lib/lines';
import { readScanInput } from './recognition/readScanInput';
import { resolveScan } from '../src/recognition/resolveScan';

runMain(() =>
  processLines(
    (line) => readScanInput(JSON.parse(line)),
    (input) => {
      const { facelets, faceletConfidences, rotatedFaces } = resolveScan(input);
      return {
        facelets: facelets.join(''),
        faceletConfidences,
        ...(rotatedFaces.length > 0 && { rotatedFaces }),
      };
    },
  ),
);
