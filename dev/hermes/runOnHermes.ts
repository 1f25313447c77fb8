import path from 'node:path';

import { transformSync } from '@babel/core';
import { build } from 'esbuild';

import { runHermesScript } from './hermesVm';

/** Distinguishes the line that carries the outcome from the module's console output. */
const OUTCOME_PREFIX = 'runOnHermes outcome: ';

async function bundleModule(entryPath: string): Promise<string> {
  const entrySpecifier = JSON.stringify(path.resolve(entryPath));
  const { outputFiles } = await build({
    stdin: {
      contents: `import './polyfills'; export { run } from ${entrySpecifier};`,
      resolveDir: __dirname,
    },
    alias: { '@': path.resolve(__dirname, '../../src') },
    bundle: true,
    write: false,
    globalName: 'entryModule',
    target: 'es2020',
    mainFields: ['react-native', 'browser', 'module', 'main'],
    conditions: ['react-native'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  });
  return outputFiles[0].text;
}

/** Removes the syntax that the VM lacks or runs wrongly, such as classes and block scoping. */
function transpileForHermes(source: string): string {
  const presetOptions = {
    enableBabelRuntime: false,
    disableImportExportTransform: true,
    dev: false,
  };
  const result = transformSync(source, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    sourceType: 'script',
    presets: [[require.resolve('@react-native/babel-preset'), presetOptions]],
  });
  return result?.code ?? '';
}

/**
 * Bundles the TypeScript module at `entryPath`, awaits its exported `run(input)` in the Hermes VM
 * and returns the result. `input` and the result must be JSON values. The module's console output
 * goes to standard error, and an error that it throws rejects the promise.
 */
export async function runOnHermes(entryPath: string, input: unknown): Promise<unknown> {
  const script = `${transpileForHermes(await bundleModule(entryPath))};
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify({ input }))}).input)
      .then(entryModule.run)
      .then((result) => JSON.stringify({ result }))
      .catch((error) => JSON.stringify({ error: String(error?.stack ?? error) }))
      .then((outcome) => print(${JSON.stringify(OUTCOME_PREFIX)} + outcome));`;

  let outcome: { result?: unknown; error?: string } = { error: 'its promise never settled' };
  await runHermesScript(script, (line) => {
    if (line.startsWith(OUTCOME_PREFIX)) outcome = JSON.parse(line.slice(OUTCOME_PREFIX.length));
    else console.error(line);
  });
  if (outcome.error) throw new Error(`run() of ${entryPath} failed on Hermes: ${outcome.error}`);
  return outcome.result;
}
