import moment from "moment";

import type { ChecklistSession, SessionsByPageId } from "../types/userData";

export const SESSION_EXPIRY_MS = moment.duration(12, "hours").asMilliseconds();
const SAME_PATIENT_PROMPT_MS = moment.duration(20, "minutes").asMilliseconds();

/** The absolute value makes a clock that was set back count by the size of the difference. */
function getIdleMs(session: ChecklistSession, now: number): number {
  return Math.abs(now - session.lastTouchedAt);
}

export function isSessionIdle(session: ChecklistSession, now: number): boolean {
  return getIdleMs(session, now) >= SAME_PATIENT_PROMPT_MS;
}

export function removeExpiredSessions(sessions: SessionsByPageId, now: number): SessionsByPageId {
  return Object.fromEntries(
    Object.entries(sessions).filter(([, session]) => getIdleMs(session, now) < SESSION_EXPIRY_MS),
  );
}

/** Returns `sessions` with `session` as that of `pageId`. A session without ticks is removed. */
export function replaceSession(
  sessions: SessionsByPageId,
  pageId: string,
  session: ChecklistSession | undefined,
): SessionsByPageId {
  const { [pageId]: _replaced, ...otherSessions } = sessions;
  return session?.tickedIds.length ? { ...otherSessions, [pageId]: session } : otherSessions;
}

export function createSession(id: string, now: number): ChecklistSession {
  return { id, startedAt: now, lastTouchedAt: now, tickedIds: [], needsConfirmation: false };
}

export function applyTick(
  session: ChecklistSession,
  promptId: string,
  isTicked: boolean,
  now: number,
): ChecklistSession {
  const otherIds = session.tickedIds.filter((id) => id !== promptId);
  return {
    ...session,
    lastTouchedAt: now,
    tickedIds: isTicked ? [...otherIds, promptId] : otherIds,
  };
}

export function listNewestFirst(sessions: SessionsByPageId): [string, ChecklistSession][] {
  return Object.entries(sessions).sort(([, left], [, right]) => right.startedAt - left.startedAt);
}
