import * as fc from "fast-check";

import { applyTick, createSession, removeExpiredSessions } from "./sessionRules";

const HOUR_MS = 3_600_000;

function isExpired(lastTouchedAt, now) {
  return !removeExpiredSessions({ fall: createSession("id", lastTouchedAt) }, now).fall;
}

it("expires by the size of the clock difference, in either direction", () => {
  fc.assert(
    fc.property(fc.nat(24 * HOUR_MS), fc.constantFrom(1, -1), (idleMs, sign) => {
      expect(isExpired(0, sign * idleMs)).toBe(idleMs >= 12 * HOUR_MS);
    }),
  );
});

it("holds exactly the prompts whose last change was a tick", () => {
  const changeArbitrary = fc.tuple(fc.constantFrom("a", "b", "c"), fc.boolean());
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const session = changes.reduce(
        (last, [promptId, isTicked]) => applyTick(last, promptId, isTicked, 0),
        createSession("id", 0),
      );
      const expectedIds = [...new Map(changes)]
        .filter(([, isTicked]) => isTicked)
        .map(([id]) => id);
      expect([...session.tickedIds].sort()).toEqual(expectedIds.sort());
    }),
  );
});

describe("on an Adelaide daylight-saving night", () => {
  const parseLocalTime = (time) => new Date(time).getTime();

  it("keeps a session after 12 clock hours that last 11", () => {
    const start = parseLocalTime("2027-10-02T19:00");
    expect(isExpired(start, parseLocalTime("2027-10-03T07:00"))).toBe(false);
  });

  it("expires a session after 11 clock hours that last 12", () => {
    const start = parseLocalTime("2027-04-03T19:00");
    expect(isExpired(start, parseLocalTime("2027-04-04T06:00"))).toBe(true);
  });
});
