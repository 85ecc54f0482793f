import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Throws with the command's stderr if it fails. `cwd` resolves relative paths in `args`. */
export function runCommand(command: string, args: string[], cwd: string): void {
  execFileSync(command, args, { cwd, stdio: 'pipe' });
}

export function runInTemporaryDirectory(
  callback: (directory: string) => void,
): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'daybird-voice-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
