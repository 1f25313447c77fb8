import { buildStartedProject, completeCuts } from '../../../../dev/testing/projects';
import { deleteProgram } from '../editing/deleteBars';

import {
  completeProgram,
  countUndecidedOffcuts,
  findFollowingCut,
  getSawPosition,
  keepOffcuts,
  selectProgram,
} from './cuttingProgress';

describe('the saw position', () => {
  test.each([
    [0, { programIndex: 0, barIndex: 0, cutIndex: 0 }],
    [1, { programIndex: 0, barIndex: 0, cutIndex: 1 }],
    [2, { programIndex: 0, barIndex: 1, cutIndex: 0 }],
    [4, { programIndex: 1, barIndex: 0, cutIndex: 0 }],
  ])('after %d cuts is %j', async (cutCount, expected) => {
    const { plans } = await buildStartedProject(cutCount);
    expect(getSawPosition(plans[0])).toEqual(expected);
  });

  test('waits at a long offcut until it is decided', async () => {
    const [plan] = (await buildStartedProject(6)).plans;
    expect(countUndecidedOffcuts(plan.programs[1])).toBe(1);
    expect(getSawPosition(keepOffcuts(plan, 1, 2990))).toBeNull();
  });

  test('returns to a started bar after a jump', async () => {
    const { plans } = await buildStartedProject(1);
    const plan = keepOffcuts(completeProgram(selectProgram(plans[0], 1), 1), 1, 2990);
    expect(getSawPosition(plan)).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('follows its bar when programs are renumbered', async () => {
    const { plans } = await buildStartedProject(0);
    const plan = deleteProgram(completeCuts(selectProgram(plans[0], 1), 1), 0);
    expect(getSawPosition(plan)).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('looks ahead into the next program', async () => {
    const [plan] = (await buildStartedProject(3)).plans;
    expect(findFollowingCut(plan, getSawPosition(plan)).lengthMm).toBe(2000);
  });
});
