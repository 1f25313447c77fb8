import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const BINARY_BY_PLATFORM: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const PLATFORM = `${process.platform}-${process.arch}`;

export function isHermesAvailable(): boolean {
  return PLATFORM in BINARY_BY_PLATFORM;
}

/**
 * Runs `script` in the VM of hermes-engine-cli and passes each printed line to `handleLine`.
 * Rejects with the VM's error output when the script throws.
 */
export async function runHermesScript(
  script: string,
  handleLine: (line: string) => void,
): Promise<void> {
  if (!isHermesAvailable()) throw new Error(`hermes-engine-cli has no VM for ${PLATFORM}`);
  const binaryPath = require.resolve(`hermes-engine-cli/${BINARY_BY_PLATFORM[PLATFORM]}`);
  const scriptDirectory = await mkdtemp(path.join(tmpdir(), 'kerfbar-hermes-'));
  try {
    const scriptPath = path.join(scriptDirectory, 'script.js');
    await writeFile(scriptPath, script);
    const child = spawn(binaryPath, ['-O', '-w', scriptPath]);
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    createInterface({ input: child.stdout }).on('line', handleLine);
    const [exitCode, signal] = await once(child, 'close');
    if (exitCode !== 0) throw new Error(`Hermes exited with ${signal ?? exitCode}: ${errorOutput}`);
  } finally {
    await rm(scriptDirectory, { recursive: true });
  }
}
