import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI with no network access. It throws, with the CLI's output, on failure. */
export function runExpo(args: readonly string[], workingDirectory = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
