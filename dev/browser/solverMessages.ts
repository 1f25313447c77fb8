import type { Solution, SolverProgress, SolverRequest } from '@/services/solver/types';

/** Sent to the worker together with the `MessagePort` that receives the run's replies. */
export interface RunMessage {
  request: SolverRequest;
  /** A blob URL that the page revokes to request a stop. */
  stopTokenUrl: string;
}

export type RunReply =
  | { type: 'progress'; progress: SolverProgress }
  | { type: 'solution'; solution: Solution }
  | { type: 'error'; error: unknown };
