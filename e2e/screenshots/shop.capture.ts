import { buildWorstCaseProject } from '../../dev/testing/exportProjects';
import { buildExampleProject, buildPlannedProject } from '../../dev/testing/projects';
import { test } from '../support/phone';

const SAW_SCREEN = 'saw?material=pIPE200gS275';

test('Piece drawing', async ({ phone }) => {
  const [example, worstCase] = [await buildExampleProject(), await buildWorstCaseProject()];
  await phone.storeData([example, worstCase]);
  await phone.openScreen(example, `drawing?pieceId=${example.pieces[1].id}`);
  await phone.captureScreen('drawing');
  await phone.pressControl('drawing.fullScreen');
  await phone.captureScreen('drawing-full-screen');
  await phone.openScreen(worstCase, `drawing?pieceId=${worstCase.pieces[1].id}`);
  await phone.captureScreen('drawing-long-names');
  await phone.openScreen(example, 'drawing?pieceId=deleted');
  await phone.captureScreen('drawing-missing');
});

test('Saw mode', async ({ phone }) => {
  const projects = [
    await buildExampleProject(),
    await buildWorstCaseProject(),
    await buildPlannedProject([[4000]]),
  ];
  const [example, worstCase, smallProject] = projects;
  await phone.storeData(projects);
  await phone.openScreen(example, SAW_SCREEN);
  await phone.captureScreen('saw-first-cut');
  await phone.pressControl('saw.cutDone');
  await phone.captureScreen('saw');
  await phone.pressControl('saw.programs');
  await phone.captureScreen('saw-programs');
  await phone.pressControl('saw.correct');
  await phone.captureScreen('saw-corrections');

  await phone.openScreen(worstCase, 'saw?material=pIPE200g');
  await phone.captureScreen('saw-long-names');
  await phone.openScreen(worstCase, 'saw?material=pHEA160g');
  await phone.captureScreen('saw-out-of-date');

  await phone.openScreen(smallProject, 'saw?material=pIPE200g');
  await phone.pressControl('saw.cutDone');
  await phone.captureScreen('saw-offcut');
  await phone.pressControl('saw.keep');
  await phone.captureScreen('saw-finished');
});

test('Feet and inches', async ({ phone }) => {
  const example = await buildExampleProject();
  await phone.storeData([example]);
  await phone.openUrl('/settings');
  await phone.pressControl('settings.unitSystems.FEET_AND_INCHES', { role: 'radio' });
  for (const screen of ['pieces', 'results', SAW_SCREEN]) {
    await phone.openScreen(example, screen);
    await phone.captureScreen(`imperial-${screen.split('?')[0]}`);
  }
});
