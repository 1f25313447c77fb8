import { buildStockItem } from '../../../../dev/testing/solverProblems';
import { countBars, getLongestOffcutSize, getPlannedDemands } from '../columns';
import { createWorkMeter } from '../cost/workMeter';

import { reserveOffcut } from './offcutReservation';

// Each of the ten bars leaves 5. Bars of 50 + 50 and of 4 x 25 or 5 x 20 leave nothing.
const instance = { sizes: [50, 25, 20], demands: [10, 10, 10], stockItems: [buildStockItem(100)] };
const columns = [{ stockIndex: 0, itemIndices: [0, 1, 2], counts: [1, 1, 1], repeatCount: 10 }];

function reserveSize(offcutSize) {
  const meter = createWorkMeter(() => false);
  return reserveOffcut(instance, columns, offcutSize, meter);
}

describe('reserveOffcut', () => {
  it.each([48, 50])('gathers the slack of all bars for an offcutSize of %i', (offcutSize) => {
    const reserved = reserveSize(offcutSize);
    expect(getLongestOffcutSize(instance, reserved)).toBe(50);
    expect(getPlannedDemands(instance, reserved)).toEqual([10, 10, 10]);
    expect(countBars(reserved)).toBe(10);
  });

  it('returns null when the offcut would cost a bar', () => {
    expect(reserveSize(51)).toBeNull();
  });
});
