import { buildPlannedProject, buildProject, IPE200 } from '../../../../dev/testing/projects';
import { removePieces } from '../project/pieceEdits';

import { getPlanRequest, getWorkload, includeObsoletePlans, listWorkloads } from './workload';

const TWO_PROFILES = [[1000], [1000, 1, { profile: 'HEA200' }]];

function listProfiles(items) {
  return items.map(({ material }) => material.profile);
}

test('a workload leaves out locked and too long pieces', () => {
  const project = buildProject([[1000, 2], [1000, 3], [7000], [500, 1, { isLocked: true }]]);
  expect(getWorkload(project, IPE200)).toMatchObject({ pieceCount: 5, lengthCount: 1 });
});

test('a material whose pieces are all locked has no workload', () => {
  const project = buildProject([[1000], [1000, 1, { profile: 'HEA200', isLocked: true }]]);
  expect(listProfiles(listWorkloads(project))).toEqual(['IPE200']);
});

test('a run includes a plan whose pieces are all deleted', async () => {
  const planned = await buildPlannedProject(TWO_PROFILES);
  const project = removePieces(planned, [planned.pieces[1].id]);
  const requests = includeObsoletePlans(project, [getPlanRequest(project.plans[0])]);
  expect(listProfiles(requests)).toEqual(['IPE200', 'HEA200']);
});

test('a run leaves out the plan of another material that has pieces', async () => {
  const project = await buildPlannedProject(TWO_PROFILES);
  const requests = includeObsoletePlans(project, [getPlanRequest(project.plans[0])]);
  expect(listProfiles(requests)).toEqual(['IPE200']);
});
