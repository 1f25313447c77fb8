'worklet';

// Work accounting. The search counts inner-loop iterations instead of reading a clock, so that its
// decisions, and the points at which it polls `shouldStop`, are the same on every device.

export interface WorkMeter {
  spentWork: number;
  nextPollWork: number;
  isStopped: boolean;
  shouldStop: () => boolean;
}

/** A few milliseconds on Hermes. */
const POLL_INTERVAL_WORK = 20_000;

export function createWorkMeter(shouldStop: () => boolean): WorkMeter {
  return { spentWork: 0, nextPollWork: 0, isStopped: false, shouldStop };
}

/** Records `work` iterations, and sets `meter.isStopped` once `shouldStop` has returned true. */
export function spendWork(meter: WorkMeter, work: number): void {
  meter.spentWork += work;
  if (meter.isStopped || meter.spentWork < meter.nextPollWork) return;
  meter.nextPollWork = meter.spentWork + POLL_INTERVAL_WORK;
  meter.isStopped = meter.shouldStop();
}
