import { anEvent, aResult } from "../../../tests/support/league.js";
import {
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import {
  scoreNoteOf,
  formatKickoff,
  resumptionNoteOf,
  scoreLabelOf,
  shareTextOf,
  statusLabelOf,
} from "./labels.js";

const matchAfter = (...commands) => play(aScheduledMatch(), ...commands).match;
const movedTo = (day, time) => matchAfter({ type: "postpone" }, { type: "reschedule", day, time });
const anAward = (fields) => ({ type: "award", awarded: { homeScore: 0, awayScore: 3, ...fields } });

describe("a match that has not been played", () => {
  const { match } = aScheduledMatch();

  test("has no score", () => {
    expect(scoreLabelOf(match)).toBeNull();
  });

  test("shows only its time while it may still be going on", () => {
    expect(statusLabelOf(match, afterMinutes(119))).toBeNull();
  });

  test("awaits its result two hours after kick-off", () => {
    expect(statusLabelOf(match, afterMinutes(120))).toBe("Risultato in attesa");
  });

  test("awaits no result once it is postponed", () => {
    expect(statusLabelOf(matchAfter({ type: "postpone" }), afterMinutes(500))).toBe("Rinviata");
  });
});

describe("a kick-off", () => {
  test("with no time is to be set all through its day", () => {
    expect(statusLabelOf(movedTo("2026-10-18", null), afterMinutes(480))).toBe(
      "Orario da definire",
    );
  });

  test("with no time is never shown as an hour", () => {
    expect(formatKickoff(movedTo("2020-10-18", null), "2026-10-18")).toBe(
      "18 ott 2020 · Orario da definire",
    );
  });

  test.each(["2026-10-18", "2026-10-25"])("at 11:00 on %s shows Italian time", (day) => {
    expect(formatKickoff(movedTo(day, "11:00"), "2026-10-18")).toMatch(/ · 11:00$/);
  });
});

describe("a match under way", () => {
  test("shows 0–0, which is a score", () => {
    expect(scoreLabelOf(aLiveMatch().match)).toBe("0–0");
  });

  test("shows stoppage time apart", () => {
    expect(statusLabelOf(aLiveMatch().match, afterMinutes(46))).toBe("45+2'");
  });

  test("shows no minute once its whistle is more than 20 minutes late", () => {
    expect(statusLabelOf(aLiveMatch().match, afterMinutes(64))).toBe("45+20'");
    expect(statusLabelOf(aLiveMatch().match, afterMinutes(65))).toBe("In corso");
  });

  test("shows the minute to which the reporter set the clock", () => {
    const { match } = aLiveMatch({ type: "setClock", minute: 7 });

    expect(statusLabelOf(match, afterMinutes(0))).toBe("7'");
  });

  test.each([
    ["endFirstHalf", "Intervallo"],
    ["suspend", "Sospesa"],
    ["finish", "Finale"],
  ])("after %s reads %s", (type, label) => {
    expect(statusLabelOf(aLiveMatch({ type }).match, afterMinutes(50))).toBe(label);
  });
});

test("a match reopened for corrections still reads as finished", () => {
  const match = matchAfter(aResult(2, 1), { type: "reopen" });

  expect(statusLabelOf(match, afterMinutes(200))).toBe("Finale");
});

describe("an awarded result", () => {
  const overturned = matchAfter(aResult(2, 1), anAward());

  test("replaces the pitch score", () => {
    expect(scoreLabelOf(overturned)).toBe("0–3");
  });

  test("is named as such", () => {
    expect(statusLabelOf(overturned, afterMinutes(200))).toBe("A tavolino");
  });

  test("notes the pitch score", () => {
    expect(scoreNoteOf(overturned)).toBe("Sul campo: 2–1");
  });

  test("notes that both sides lost", () => {
    expect(scoreNoteOf(matchAfter(anAward({ bothLose: true })))).toBe("Sconfitta per entrambe");
  });
});

describe("a shared match", () => {
  test("carries its score, its minute and its competition", () => {
    const { match } = aLiveMatch(anEvent("goal", "borgo"));

    expect(shareTextOf(match, afterMinutes(22))).toBe(
      "Aurora 0–1 Borgo (23')\nGirone A, 1ª giornata",
    );
  });

  test("still to play carries its full date, since the message is read on another day", () => {
    expect(shareTextOf(aScheduledMatch().match, afterMinutes(-60))).toContain(
      "Aurora – Borgo (domenica 18 ottobre 2026, 15:00)",
    );
  });
});

describe("a suspended match", () => {
  const suspended = aLiveMatch({ type: "suspend", at: afterMinutes(29.5) });

  test("says where it goes on once it has a new date", () => {
    const { match } = play(suspended, { type: "reschedule", day: "2026-10-21", time: "15:30" });

    expect(resumptionNoteOf(match)).toBe("Riprende dal 30' alle 15:30");
  });

  test("promises nothing until then", () => {
    expect(resumptionNoteOf(suspended.match)).toBeNull();
  });
});

describe("a match against an excluded team", () => {
  function matchAgainst(reason, ...commands) {
    return play(aScheduledMatch({ exclusions: [{ teamId: "borgo", reason }] }), ...commands).match;
  }

  const result = { type: "recordResult", homeScore: 4, awayScore: 0 };

  test("is called off, and awaits no result, if the team withdrew", () => {
    expect(statusLabelOf(matchAgainst("withdrawn"), afterMinutes(200))).toBe("Annullata");
  });

  test("is no longer a final if the team withdrew after it", () => {
    expect(statusLabelOf(matchAgainst("withdrawn", result), afterMinutes(200))).toBe("Annullata");
  });

  test("says that it gives no points if the team is fuori classifica", () => {
    expect(scoreNoteOf(matchAgainst("outOfRanking", result))).toBe(
      "Non dà punti: una squadra è fuori classifica",
    );
  });
});
