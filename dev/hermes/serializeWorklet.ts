import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

/** What the worklets Babel plugin attaches to a function. Only this reaches another runtime. */
interface Worklet {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  supportsStaticESM: true,
};

// A release build of react-native-worklets unpacks a worklet in this way. Hermes does not optimise
// code that comes from `eval`, so inlining the code instead would understate the phone's times.
const UNPACKER_SOURCE = `function unpackWorklet(code, closure) {
  var context = { __closure: closure };
  context._recur = (0, eval)('(' + code + '\\n)').bind(context);
  return context._recur;
}`;

const projectBabelPlugin: Plugin = {
  name: 'project-babel',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, (source) => {
      const options = { cwd: PROJECT_DIRECTORY, envName: 'production', caller: METRO_CALLER };
      return { contents: transformFileSync(source.path, options)?.code ?? '' };
    });
  },
};

async function loadCompiledModule(modulePath: string): Promise<Record<string, unknown>> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    globalName: 'compiledModule',
    plugins: [projectBabelPlugin],
  });
  return runInNewContext(`var global = globalThis; ${outputFiles[0].text}; compiledModule`);
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__initData' in value;
}

/** Returns an expression for `value`, and adds each worklet that it needs to `definitions`. */
function serializeValue(
  value: unknown,
  valuePath: string,
  definitions: Map<Worklet, { name: string; source: string }>,
): string {
  if (isWorklet(value)) {
    const existingName = definitions.get(value)?.name;
    if (existingName) return existingName;
    const closure = serializeValue(value.__closure, valuePath, definitions);
    const name = `worklet${definitions.size}`;
    const code = JSON.stringify(value.__initData.code);
    definitions.set(value, { name, source: `var ${name} = unpackWorklet(${code}, ${closure});` });
    return name;
  }
  if (value === undefined) throw new Error(`${valuePath} is captured before its declaration`);
  if (typeof value === 'function') throw new Error(`${valuePath} lacks the 'worklet' directive`);
  if (typeof value === 'string') return JSON.stringify(value);
  if (typeof value === 'bigint') return `BigInt('${value}')`;
  if (typeof value !== 'object' || value === null) return String(value);

  const members = Object.entries(value).map(([key, member]) => {
    const expression = serializeValue(member, `${valuePath} > ${key}`, definitions);
    return Array.isArray(value) ? expression : `${JSON.stringify(key)}: ${expression}`;
  });
  return Array.isArray(value) ? `[${members.join(', ')}]` : `{ ${members.join(', ')} }`;
}

/**
 * Compiles a module with the project's Babel configuration, and returns a JavaScript expression
 * that rebuilds its worklet `exportName` from serialised code and closures, as a phone does.
 */
export async function serializeWorklet(modulePath: string, exportName: string): Promise<string> {
  const compiledModule = await loadCompiledModule(modulePath);
  const definitions = new Map<Worklet, { name: string; source: string }>();
  const expression = serializeValue(compiledModule[exportName], exportName, definitions);
  const sources = Array.from(definitions.values(), (definition) => definition.source);
  return ['(function () {', UNPACKER_SOURCE, ...sources, `return ${expression};`, '})()'].join(
    '\n',
  );
}
