// Serves the app to a phone and the preview to a browser. Arguments go to the phone's `expo start`.

import { spawn } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const PARENT_POLL_INTERVAL_MS = 500;

// Neither server needs Expo's online services.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

// The phone's server owns the terminal, for its QR code and key commands.
const phoneServer = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...process.argv.slice(2)], {
  cwd: PROJECT_DIRECTORY,
  env,
  stdio: 'inherit',
});
const previewServer = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--localhost', '--port', PREVIEW_PORT],
  {
    cwd: PREVIEW_DIRECTORY,
    env: { ...env, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
const servers = [phoneServer, previewServer];

function stopServers(): void {
  for (const server of servers) if (!server.killed) server.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopServers);
for (const server of servers) {
  server.on('exit', (exitCode) => {
    if (!server.killed) process.exitCode = exitCode ?? 1;
    stopServers();
  });
}

// A signal sent to npm alone ends the shell that runs this script, which does not forward it.
const parentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== parentPid) stopServers();
}, PARENT_POLL_INTERVAL_MS).unref();

console.log(`Browser preview: http://localhost:${PREVIEW_PORT} (PREVIEW_PORT sets the port)\n`);
