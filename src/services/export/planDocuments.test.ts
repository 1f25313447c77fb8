import { isHermesAvailable } from '../../../dev/hermes/hermesVm';
import { runOnHermes } from '../../../dev/hermes/runOnHermes';
import { exportPlan, run as exportEveryFormat } from '../../../dev/testing/exportContent';
import { changeKerf } from '../../../dev/testing/exportProjects';
import { buildExampleProject, buildPlannedProject } from '../../../dev/testing/projects';

const testOnHermes = isHermesAvailable() ? test : test.skip;

test.each([
  ['report', 'Out of date'],
  ['compact', 'Out of date'],
  ['labels', 'Out of date'],
  ['csv', 'Out of date'],
  ['kiss', 'Out of date'],
  ['xml', 'outOfDate="true"'],
])('%s marks a plan only when it is out of date', async (format, expected) => {
  const project = await buildPlannedProject([[1000]]);
  expect(exportPlan(project, format)).not.toContain(expected);
  expect(exportPlan(changeKerf(project), format)).toContain(expected);
});

test.each(['report', 'compact', 'labels', 'csv', 'kiss', 'xml'])(
  '%s of one material leaves out the others',
  async (format) => {
    const project = await buildPlannedProject([[1234], [4321, 1, { profile: 'HEA160' }]]);
    const content = exportPlan(project, format, {
      scope: { type: 'material', plan: project.plans[0] },
    });
    expect(content).toContain('1234');
    expect(content).not.toContain('4321');
  },
);

test.each(['report', 'compact', 'labels'])(
  '%s keeps the text of the user as text',
  async (format) => {
    const fields = { mark: '<U>', profile: '<U>', grade: '<U>' };
    const project = await buildPlannedProject(
      [
        [1000, 1, fields],
        [9000, 1, fields],
      ],
      { name: '<U>' },
    );
    const html = exportPlan(project, format);
    expect(html).toContain('&lt;U&gt;');
    expect(html).not.toContain('<U>');
  },
);

test.each(['csv', 'labels'])('%s refuses a million cuts', async (format) => {
  const project = await buildPlannedProject(Array(101).fill([4000, 9999]));
  expect(() => exportPlan(project, format)).toThrow('cutCount 1009899 exceeds');
});

testOnHermes('Hermes builds the same documents as Node', async () => {
  const project = { ...(await buildExampleProject()), name: 'Travessão ½ <&>' };
  const entryPath = require.resolve('../../../dev/testing/exportContent');
  expect(await runOnHermes(entryPath, project)).toEqual(exportEveryFormat(project));
});
