import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access. Throws with its output when it fails. */
export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}
