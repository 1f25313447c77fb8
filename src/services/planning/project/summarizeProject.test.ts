import { buildProject, calculateProject, completeCuts } from '../../../../dev/testing/projects';

import { setPlanProgress } from './projectEdits';
import { summarizeProject } from './summarizeProject';

describe('the summary on Home', () => {
  const ROWS = [
    [2900, 2],
    [2900, 2, { profile: 'HEA160' }],
  ];

  test('resumes the material that was cut last', async () => {
    const project = await calculateProject(buildProject(ROWS));
    const started = project.plans.reduce(
      (result, plan) => setPlanProgress(result, completeCuts(plan, 1)),
      project,
    );
    expect(summarizeProject(started).cuttingProgress.material.profile).toBe('HEA160');
  });

  test('is not complete while a material has no plan', async () => {
    const project = await calculateProject(buildProject(ROWS));
    const { cuttingProgress } = summarizeProject({
      ...project,
      plans: [completeCuts(project.plans[0], 2)],
    });
    expect(cuttingProgress).toMatchObject({ material: null, isComplete: false });
  });
});
