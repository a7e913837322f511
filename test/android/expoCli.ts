import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

function runExpoScript(scriptName, scriptArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${scriptName}`), ...scriptArguments],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', NODE_ENV: 'production' },
      stdio: 'pipe',
    },
  );
}

export function runExpo(...commandArguments) {
  runExpoScript('cli', commandArguments);
}

export function runAutolinking(command) {
  return JSON.parse(runExpoScript('autolinking', [command, '--platform', 'android', '--json']));
}
