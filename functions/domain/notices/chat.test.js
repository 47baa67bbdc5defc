import { competitionsFrom } from "../../../scripts/noticeFormats.js";
import { outcomeOf, proposalsFor, SMALL_REGION } from "../../../tests/support/notices.js";
import { kindOf, readNotice } from "./readNotice.js";
import { DOUBTS } from "./readings.js";

const from = (sender, text, time = "18:00") => `[15/11/26, ${time}:00] ${sender}: ${text}`;

test.each([
  ["Colle - Dune - Union 91 2-1", "e2 2-1"],
  ["colle union 91 2 a 1", "e2 2-1"],
  ["Dune vs Union 2/1", "e2 2-1"],
  ["colle 2 union 91 1 ⚽", "e2 2-1"],
  ["Colle 2-1 Union 91", "e2 2-1"],
  ["Colle Union 2️⃣-1️⃣", "e2 2-1"],
  ["2-1 colle union91", "e2 2-1"],
  ["Buonasera, risultato Colle – Union 91: 2 – 1. Grande vittoria!", "e2 2-1"],
  ["Colle-Union 2-1 (1-0)", "e2 2-1"],
  ["Colle-Union 2-1, primo tempo 0-1", "e2 2-1"],
  ["gara del 15/11 ore 15:00 Colle-Union 12-0", "e2 12-0"],
  ["3^ giornata Colle-Union 0-0", "e2 0-0"],
  ["Colle-Union 1-0 reti: Rossi al 30'", "e2 1-0"],
  ["Colle-Union 1-0 marcatori: 12' pt Rossi", "e2 1-0"],
  ["Virtus Este - Fonte 3 1-2", "e3 1-2"],
  ["virtus este 1 fonte 3 2", "e3 1-2"],
  ["Fonte 3 - 4 Torri 1 - 0", "p3 1-0"],
  ["S.Gemolo - Isolabela 0-3", "e4 0-3"],
  ["sangemolo isola bella 0-3", "e4 0-3"],
  ["ecc. ASD Aurora - Borgo 1-0", "e1 1-0"],
  ["Aurora Borgo 1920 1-0 U.15 prov.", "p1 1-0"],
  ["giovanissimi regionali aurora 1 borgo 0", "r1 1-0"],
  ["Aurora u15 - Borgo u15 1-0 gir. B", "p1 1-0"],
  ["Isolabella - Colle B 4-0", "r2 4-0"],
  ["Colle-Union rinviata per neve", "e2 postponed"],
  ["Colle-Union 2-1, Real Isolabella-Lago 0-0", "e2 2-1; p2 0-0"],
])("«%s» is placed", (text, outcome) => {
  expect(outcomeOf(text)).toBe(outcome);
});

test.each([
  ["Aurora Borgo 1-0", "doubt e1 r1 p1"],
  ["u15 Aurora Borgo 1-0", "doubt r1 p1"],
  ["esordienti Colle Union 2-1", "doubt e2"],
  ["u17 Colle Union 2-1", "doubt e2"],
  ["coppa Colle Union 2-1", "doubt e2"],
  ["Union 91 - Colle 1-2", "doubt e2"],
  ["Colle - Union Sassi 2-1", "doubt e2"],
  ["Colle B - Union 91 2-1", "doubt e2"],
  ["Isolabella - Colle 4-0", "doubt r2"],
  ["San Gemolo - Real Isolabella 1-0", "doubt p2"],
  ["ecc. Aurora - Borgo 2005 1-0", "doubt e1"],
  ["Virtus Este - Fonte 3-1", "doubt e3"],
  ["Colle perde con Union 91 2-1", "doubt e2"],
  ["Colle Union 2-1 per gli ospiti", "doubt e2"],
  ["Colle Union abbiamo vinto 2-1", "doubt e2"],
  ["Colle ko con Union 2-1", "doubt e2"],
  ["Colle Union 2-1 loro", "doubt e2"],
  ["Colle Union 2-1 Union", "doubt e2"],
  ["Colle Union 2-1, vittoria esterna", "doubt e2"],
  ["Colle Union rinviata di mezz'ora", "doubt e2"],
  ["Colle Union 2-1?", "doubt e2"],
  ["Colle Union 14-30", "doubt e2"],
  ["Colle Union 4-4-2", "doubt e2"],
  ["Colle Union 5-4 rig.", "doubt e2"],
  ["Colle Union 1-0 pt 2-1 finale", "doubt e2"],
  ["Colle-Union alle 15, Lupi-Orsi 2-1", "doubt e2"],
  ["Lupi-Orsi 2-1, Colle-Union alle 15", "doubt e2"],
  ["Virtus Este 2 Gialloneri 1", "doubt e3"],
  ["Colle Union 2-1 al 70'", "doubt e2"],
  ["Colle Union 2-1 a dieci dalla fine", "doubt e2"],
  ["all'andata Colle Union 2-1", "doubt e2"],
  ["Colle Union 2-1 anzi 2-2", "doubt e2"],
  ["Colle Union sospesa sul 2-1", "doubt e2"],
  ["Colle Union 3-0 a tavolino", "doubt e2"],
  ["Colle Union 5-4 dcr", "doubt e2"],
  ["Colle Union non è rinviata", "doubt e2"],
  ["Borgo - Colle 1-0", "doubt e5"],
  ["abbiamo vinto 3-1!!", "doubt"],
])("«%s» is a doubt", (text, outcome) => {
  expect(outcomeOf(text)).toEqual(outcome);
});

test.each([
  "Colle-Union fine primo tempo 0-0",
  "Colle-Union 1-0 all'intervallo",
  "Colle-Union 1-0 parz.",
  "vi richiamo verso le 18-19",
  "Colle-Union domenica 15/11 alle 14.30",
  "il mio numero è 333-1234567",
])("«%s» is no result", (text) => {
  expect(outcomeOf(text)).toBe("");
});

test.each([
  "[04/10/26, 18:00:00] Gino: ",
  "04/10/26, 18:00 - +39 333 12 34: ",
  "[18:00, 4/10/2026] Gino: ",
  "[4/10, 18:00] Gino: ",
  "Gino, [04.10.2026 18:00]\n",
])("a message stamped %j is of that day's match", (stamp) => {
  expect(outcomeOf(`${stamp}Fonte 3 - Aurora 1-1`)).toBe("e7 1-1");
});

test("a heading holds for the lines of its message only", () => {
  expect(
    outcomeOf(
      from("Gino", "Eccellenza"),
      "Colle-Union 2-1",
      "Aurora-Borgo 1-0",
      from("Ada", "Aurora-Borgo 3-3"),
    ),
  ).toBe("e2 2-1; e1 1-0; doubt e1 r1 p1");
});

test("a stamp that has the month first is not taken for today's", () => {
  expect(outcomeOf("9/20/26, 6:00 PM - Gino: Colle-Union 2-1")).toBe("doubt");
});

test.each([
  ["in its own message", [from("Gino", "Eccellenza"), from("Gino", "Aurora-Borgo 1-0")]],
  ["above an empty line", ["ECCELLENZA", "", "Aurora-Borgo 1-0"]],
])("a heading %s holds for what follows it", (_, lines) => {
  expect(outcomeOf(...lines)).toBe("e1 1-0");
});

test("a list headed as half-time scores gives no result", () => {
  expect(
    outcomeOf(from("Gino", "Parziali Eccellenza"), "Colle-Union 2-1", "Aurora-Borgo 1-0"),
  ).toBe("");
});

test("a number that can be nobody's goals tells two clubs apart", () => {
  const match = { matchday: 1, date: "2026-11-15", away: "Borgo" };
  const matches = ["Fonte 3", "Real Fonte"].map((home) => ({ ...match, id: home, home }));
  const region = {
    today: "2026-11-15",
    competitions: [{ name: "Girone A", category: "u15", matches }],
  };

  expect(proposalsFor("Fonte 3 - Borgo 2-1", region)).toMatchObject([{ match: "Fonte 3" }]);
});

test("a club on each line is one result", () => {
  expect(outcomeOf(from("Gino", "Colle 2"), "Union 91 1")).toBe("e2 2-1");
});

test("two senders who agree give one result", () => {
  expect(outcomeOf(from("Gino", "Colle-Union 2-1"), from("Ada", "colle 2 union 1"))).toBe("e2 2-1");
});

test("two senders who disagree give a doubt", () => {
  expect(outcomeOf(from("Gino", "Colle-Union 2-1"), from("Ada", "Colle-Union 2-2"))).toBe(
    "doubt e2",
  );
});

test("a sender's correction puts their last result in doubt", () => {
  expect(outcomeOf(from("Gino", "Colle-Union 2-1"), from("Gino", "scusate era 2-2"))).toBe(
    "doubt e2",
  );
});

test.each(["no, ho sbagliato", "fine primo tempo", "per loro", "?", "juniores", "3-1 Rossi"])(
  "«%s» puts its sender's last result in doubt",
  (text) => {
    expect(outcomeOf(from("Gino", "Colle-Union 2-1"), from("Gino", text))).toBe("doubt e2");
  },
);

test("an apology for being late leaves a result sure", () => {
  expect(outcomeOf(from("Gino", "Colle-Union 2-1"), from("Gino", "scusate il ritardo"))).toBe(
    "e2 2-1",
  );
});

test.each(["15:20", "16:30"])(
  "a score sent at %s, before its match can have ended, is a doubt",
  (time) => {
    expect(outcomeOf(from("Gino", "Colle-Union 1-0", time))).toBe("doubt e2");
  },
);

test.each([
  ["11:00", "Colle-Union 3-1"],
  ["14:59", "finale Colle-Union 3-1"],
  ["15:00", "Colle-Union 0-0"],
])("a score sent at %s, before any play, is a doubt: «%s»", (time, text) => {
  expect(proposalsFor(from("Gino", text, time))).toMatchObject([
    { kind: "doubt", candidates: ["e2"], reason: DOUBTS.beforeKickoff },
  ]);
});

test("a postponement sent before the kick-off is sure", () => {
  expect(outcomeOf(from("Gino", "Colle-Union rinviata", "11:00"))).toBe("e2 postponed");
});

test("a running score gives way to the final one", () => {
  expect(outcomeOf(from("Gino", "Colle-Union 1-0", "15:20"), from("Gino", "Colle-Union 2-1"))).toBe(
    "e2 2-1",
  );
});

test("scorers in the sender's next message join their result", () => {
  const [result] = proposalsFor(
    [from("Gino", "Colle-Union 1-0"), from("Gino", "rete di Rossi")].join("\n"),
  );

  expect(result.scorers).toEqual([{ name: "Rossi", type: "goal" }]);
});

test("a list of results under its own title is no comunicato", () => {
  expect(kindOf("RECUPERO\nColle 2 Union 1")).toBe("chat");
});

test("a message that came twice still offers every match that it fits", () => {
  const text = "Aurora Borgo 1-0";

  expect(proposalsFor([from("Ada", text), from("Bice", text)].join("\n"))).toMatchObject([
    { kind: "doubt", candidates: ["e1", "r1", "p1"], reason: DOUBTS.manyMatches },
  ]);
});

test.each([
  ["reti: Rossi", "grande partita dei ragazzi"],
  ["gol di Rossi", "grande partita dei ragazzi"],
  ["reti: Rossi", "che bel gol di testa!"],
  ["(gol Rossi)", "grande partita dei ragazzi"],
  ["rete Rossi", "grande partita dei ragazzi"],
  ["nel finale gol di Rossi", "grande partita di tutti i nostri ragazzi"],
  ["Rossi, Bianchi", "che gol!"],
])("the scorers in «%s» outlast «%s» on the same result", (scorers, comment) => {
  const text = `Colle Union 2-0 ${scorers}\nColle Union 2-0 ${comment}`;
  const region = { ...SMALL_REGION, competitions: competitionsFrom(SMALL_REGION.competitions) };

  expect(readNotice(text, region).readings[0].facts[0].scorersText).toContain("Rossi");
});

describe("among clubs that share words", () => {
  function read(text, ...titles) {
    const matches = titles.map((id) => {
      const [home, away] = id.split(" v ");
      return { id, date: "2026-11-15", home, away };
    });
    const competitions = [{ name: "Eccellenza", category: "eccellenza", matches }];
    return proposalsFor(text, { today: "2026-11-16", competitions });
  }

  test.each([
    ["Gialloneri - Real Torre 2-1", "Real Alba v Virtus Torre"],
    ["Real Torre finita 2-1", "Real Alba v Virtus Torre"],
    ["Gialloneri - Real Torre 2-1", "Real v Torre"],
  ])("«%s» is no result of %s", (text, other) => {
    expect(read(text, other, "Lago v Real Torre")).toMatchObject([
      { kind: "doubt", candidates: ["Lago v Real Torre"] },
    ]);
  });

  test("a score that reads both ways is offered for each of five matches", () => {
    const titles = ["Alba", "Este", "Fonte", "Lago", "Torre"].map((away) => `Aurora v ${away}`);

    expect(read("Aurora ha vinto 2-1", ...titles)).toMatchObject([{ candidates: titles }]);
  });

  test("Torre 1921 is not Torre, where both exist", () => {
    expect(read("Torre 1921 - Lago 2-1", "Torre v Lago", "Torre 1921 v Alba")).toMatchObject([
      { kind: "doubt" },
    ]);
  });
});
