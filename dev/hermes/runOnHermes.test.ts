import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { isHermesAvailable } from './hermesVm';
import { runOnHermes } from './runOnHermes';

const describeOnHermes = isHermesAvailable() ? describe : describe.skip;

describeOnHermes('runOnHermes (skipped on Linux other than x86-64: no VM)', () => {
  let moduleDirectory;

  beforeEach(() => {
    moduleDirectory = mkdtempSync(path.join(tmpdir(), 'kerfbar-test-'));
  });
  afterEach(() => rmSync(moduleDirectory, { recursive: true }));

  function runSource(source, input?) {
    const modulePath = path.join(moduleDirectory, 'module.ts');
    writeFileSync(modulePath, source);
    return runOnHermes(modulePath, input);
  }

  it('awaits a module that needs classes and block scoping', async () => {
    const source = `class Box { constructor(readonly getValue: () => number) {} }
      export async function run(count: number) {
        const boxes = [];
        for (let index = 0; index < count; index++) boxes.push(new Box(() => index));
        return boxes.map((box) => box.getValue());
      }`;
    expect(await runSource(source, 3)).toEqual([0, 1, 2]);
  });

  it('provides the globals that the VM lacks', async () => {
    const source = `export const run = (text: string) =>
      [new TextDecoder().decode(new TextEncoder().encode(text))].at(-1);`;
    expect(await runSource(source, 'Ø 20 aço')).toBe('Ø 20 aço');
  });

  it('rejects with the error that the module throws', async () => {
    const source = `export function run() { throw new Error('count is negative'); }`;
    await expect(runSource(source)).rejects.toThrow('count is negative');
  });
});
