import { DevSession } from './dev-session';
import { loadSnapshot } from '../simulator/persistence/snapshot-storage';
import { Simulator } from '../simulator/simulator';

declare global {
  /** For the browser's console. */
  var devSimulator: Simulator | undefined;
}

/** Starts once: Fast Refresh calls it again, and a second session could not open the database. */
export function startSession(): { session: DevSession; simulator: Simulator | null } {
  if (!globalThis.devSession) {
    const { hasSimulator = true, startAt, clockSpeed } = globalThis.devSessionOptions ?? {};
    const snapshot = hasSimulator ? loadSnapshot() : null;
    globalThis.devSession = new DevSession({ startAt: snapshot?.resumeAt ?? startAt, clockSpeed });
    if (hasSimulator) globalThis.devSimulator = new Simulator(globalThis.devSession, snapshot);
    void (globalThis.devSimulator ?? globalThis.devSession).start();
  }
  return { session: globalThis.devSession, simulator: globalThis.devSimulator ?? null };
}
