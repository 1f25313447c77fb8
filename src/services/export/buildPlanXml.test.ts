import { XMLParser } from 'fast-xml-parser';

import { buildTextMarking } from '../../../dev/testing/drawings';
import { exportPlan } from '../../../dev/testing/exportContent';
import { importContent } from '../../../dev/testing/importContent';
import { buildExampleProject, buildPlannedProject } from '../../../dev/testing/projects';

function exportRoot(project, options) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(exportPlan(project, 'xml', options)).kerfbar;
}

test('the file imports back to the same pieces, with their machining', async () => {
  const project = await buildExampleProject();
  const { name, pieces } = await importContent(exportPlan(project, 'xml'));
  expect(pieces).toEqual(
    project.pieces.map(({ id, colorIndex, ...piece }) => ({ ...piece, sourceFile: name })),
  );
});

test.each(['<a b="c">&\'', '&amp;', 'true', '007', 'Travessão'])(
  'the mark %j imports back',
  async (mark) => {
    const xml = exportPlan(await buildPlannedProject([[1000, 1, { mark }]]), 'xml');
    expect((await importContent(xml)).pieces[0].mark).toBe(mark);
  },
);

test('markup in the text of a marking imports back', async () => {
  const machining = [buildTextMarking('FRONT', 50, 50, '"/><a>&amp;')];
  const xml = exportPlan(await buildPlannedProject([[1000, 1, { machining }]]), 'xml');
  expect((await importContent(xml)).pieces[0].machining).toEqual(machining);
});

test('markup in the mark of a cut is escaped once', async () => {
  const mark = '"/><a>&amp;';
  const { plans } = exportRoot(await buildPlannedProject([[1000, 1, { mark }]]));
  expect(plans.plan.program.cut.mark).toBe(mark);
});

test('a tab and a line break are references, which other parsers keep', async () => {
  const project = await buildPlannedProject([[1000, 1, { mark: 'A\tB\nC' }]]);
  expect(exportPlan(project, 'xml')).toContain('<piece mark="A&#9;B&#10;C"');
});

test('a character that XML forbids becomes a space', async () => {
  const project = await buildPlannedProject([[1000, 1, { mark: 'A\u0001B' }]]);
  expect(exportRoot(project).pieces.piece.mark).toBe('A B');
});

test('the file is the same in every language and unit system', async () => {
  const project = await buildPlannedProject([[1250.5]]);
  expect(exportPlan(project, 'xml', { language: 'fr', unitSystem: 'INCHES' })).toBe(
    exportPlan(project, 'xml'),
  );
});

test('a plan has its programs, cuts, totals and unplanned pieces', async () => {
  const { plans } = exportRoot(await buildPlannedProject([[2500, 4], [7000]], { trimMm: 10 }));
  expect(plans).toMatchObject({
    plan: {
      profile: 'IPE200',
      totals: { barCount: '2', keepMm: '1968' },
      program: {
        number: '1',
        repeatCount: '2',
        offcutMm: '984',
        cut: { order: '1', count: '2', mark: 'P1', startMm: '10', pitchMm: '2503' },
        bars: { count: '2', source: 'NEW', completedCutCount: '0', offcut: 'KEEP' },
      },
    },
    unplanned: { mark: 'P2', quantity: '1', reason: 'TOO_LONG' },
  });
});

test('a range has only the quantities that its programs cut', async () => {
  const project = await buildPlannedProject([[2900, 5]]);
  const root = exportRoot(project, {
    scope: { type: 'range', plan: project.plans[0], range: { from: 1, to: 1 } },
  });
  expect(root.scope).toEqual({ type: 'range', from: '1', to: '1' });
  expect(root.pieces.piece.quantity).toBe('4');
});
