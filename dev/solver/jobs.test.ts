import { createProblem, parseJobs } from './jobs';
import { solveJobs } from './solveJobs';

const job = {
  name: 'frame',
  barLengthMm: 6000,
  kerfMm: 2.2,
  trimMm: 10,
  items: [
    { lengthMm: 1000.15, quantity: 2 },
    { lengthMm: 1000.15, quantity: 1 },
  ],
};

describe('parseJobs', () => {
  it('skips empty lines and keeps unknown keys', () => {
    const line = JSON.stringify({ ...job, optimalBarCount: 1 });
    expect(parseJobs(`\n${line}\n`)).toEqual([{ ...job, optimalBarCount: 1 }]);
  });

  it.each([
    ['malformed JSON', '{'],
    ['a job without stock', JSON.stringify({ ...job, barLengthMm: undefined })],
  ])('names the line of %s', (_, line) => {
    expect(() => parseJobs(`${JSON.stringify(job)}\n${line}`)).toThrow('Invalid job on line 2');
  });
});

describe('createProblem', () => {
  it('scales to exact integers that include kerf and trim', () => {
    expect(createProblem(job)).toEqual({
      items: [{ size: 100235, markDemands: [2, 1] }],
      stockItems: [{ capacity: 599220, cost: 1, availableCount: null }],
    });
  });
});

describe('createJobResult', () => {
  it("gives lengths and the bound in the job's own units", async () => {
    const stockItems = [{ lengthMm: 3101, quantity: 1, cost: 1550.5 }];
    const settings = { algorithm: 'OPTIMIZED', goal: 'WASTE', engine: 'node', timeoutMs: 60_000 };
    expect(await solveJobs([{ ...job, stockItems }], settings)).toEqual([
      {
        name: 'frame',
        programs: [{ stockLengthMm: 3101, repeatCount: 1, lengthsMm: [1000.15, 1000.15, 1000.15] }],
        lowerBound: 1550.5,
        isOptimal: true,
        elapsedMs: expect.any(Number),
      },
    ]);
  });
});
