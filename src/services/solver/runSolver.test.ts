import { runSolver } from './runSolver';
import { solveProblem } from './solveProblem';

jest.mock('./solveProblem', () => ({ solveProblem: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Runs `script` in place of the search, and returns each report as `[timeMs, phase, cost]`. */
function runScript(script, { algorithm = 'OPTIMIZED_PLUS', isStopRequested = () => false } = {}) {
  const reports = [];
  jest.mocked(solveProblem).mockImplementation((_problem, _options, control) =>
    script({
      reportCost: (phase, cost) => control.reportProgress({ phase, cost }),
      /** Polls once a millisecond until a stop or `endMs`, and returns the time. */
      pollUntil: (phase, endMs = Infinity) => {
        while (Date.now() < endMs && !control.shouldStop(phase)) jest.advanceTimersByTime(1);
        return Date.now();
      },
    }),
  );
  runSolver(
    { options: { algorithm }, timeoutMs: 6000, goalTimeoutMs: 1000 },
    {
      isStopRequested,
      reportProgress: ({ phase, cost }) => reports.push([Date.now(), phase, cost]),
    },
  );
  return reports;
}

describe('timeouts', () => {
  beforeEach(() => expect.hasAssertions());

  it.each([
    ['OPTIMIZED', 5940],
    ['OPTIMIZED_PLUS', 5000],
  ])('ends the cost phase of %s in time for the goal', (algorithm, expectedMs) => {
    runScript(({ pollUntil }) => expect(pollUntil('cost')).toBe(expectedMs), { algorithm });
  });

  it('ends the run at timeoutMs', () => {
    const script = ({ pollUntil, reportCost }) => {
      pollUntil('cost');
      reportCost('goal', 1);
      expect(pollUntil('goal')).toBe(6000);
    };
    runScript(script, { algorithm: 'OPTIMIZED' });
  });

  it('ends an improving goal phase goalTimeoutMs after its start', () => {
    runScript(({ pollUntil, reportCost }) => {
      pollUntil('cost', 500);
      for (let timeMs = 600; timeMs < 3000; timeMs += 100) {
        reportCost('goal', 1);
        pollUntil('goal', timeMs);
      }
      expect(Date.now()).toBe(1500);
    });
  });

  it('ends a goal phase early when it stops improving', () => {
    runScript(({ pollUntil, reportCost }) => {
      reportCost('goal', 1);
      expect(pollUntil('goal')).toBe(300);
    });
  });
});

describe('stop requests', () => {
  it('ends both phases within 20 ms', () => {
    const endTimesMs = [];
    const isStopRequested = () => Date.now() > 100;
    runScript(({ pollUntil }) => endTimesMs.push(pollUntil('cost'), pollUntil('goal')), {
      isStopRequested,
    });
    expect(endTimesMs).toEqual([120, 120]);
  });

  it('asks the host 50 times a second', () => {
    const isStopRequested = jest.fn(() => false);
    runScript(({ pollUntil }) => pollUntil('cost', 1000), { isStopRequested });
    expect(isStopRequested).toHaveBeenCalledTimes(50);
  });
});

describe('progress', () => {
  it('sends the first report at once and the latest one 100 ms later', () => {
    const reports = runScript(({ pollUntil, reportCost }) => {
      [9, 8, 7].forEach((cost) => reportCost('cost', cost));
      pollUntil('cost', 1000);
    });
    expect(reports).toEqual([
      [0, 'cost', 9],
      [100, 'cost', 7],
    ]);
  });

  it('sends a phase change at once', () => {
    const reports = runScript(({ pollUntil, reportCost }) => {
      reportCost('cost', 9);
      reportCost('goal', 9);
      pollUntil('goal');
    });
    expect(reports).toEqual([
      [0, 'cost', 9],
      [0, 'goal', 9],
    ]);
  });

  it('sends the last improvement before it returns', () => {
    const reports = runScript(({ reportCost }) =>
      [9, 8].forEach((cost) => reportCost('cost', cost)),
    );
    expect(reports).toEqual([
      [0, 'cost', 9],
      [0, 'cost', 8],
    ]);
  });
});
