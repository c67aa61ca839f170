import { EXPORT_DIRECTORY, PLATFORMS } from './exportedApp';
import { runExpo } from './runExpo';
import { PROJECT_DIRECTORY } from '../../scripts/lib/paths';

/** Exports source instead of bytecode, so that the tests can run its modules. */
export default function exportApp(): void {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--no-bytecode',
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${EXPORT_DIRECTORY}`,
  ]);
}
