import { runSolver } from '@/services/solver/runSolver';

import type { RunMessage, RunReply } from './solverMessages';

// The solver never yields to the event loop, so a stop message could not reach it. A synchronous
// request for a blob URL observes the page without needing cross-origin isolation.
function isUrlRevoked(blobUrl: string): boolean {
  const request = new XMLHttpRequest();
  request.open('GET', blobUrl, false);
  try {
    request.send();
    return false;
  } catch {
    return true;
  }
}

self.onmessage = ({ data, ports }: MessageEvent<RunMessage>) => {
  const sendReply = (reply: RunReply): void => ports[0].postMessage(reply);
  try {
    const solution = runSolver(data.request, {
      isStopRequested: () => isUrlRevoked(data.stopTokenUrl),
      reportProgress: (progress) => sendReply({ type: 'progress', progress }),
    });
    sendReply({ type: 'solution', solution });
  } catch (error) {
    sendReply({ type: 'error', error });
  }
};
