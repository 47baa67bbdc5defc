import { proposalsFor } from "../../../tests/support/notices.js";
import { placeSanction } from "./sanctionPeople.js";

const HEADING = ["GIUDICE SPORTIVO", "GARE DEL CAMPIONATO ECCELLENZA", "GARE DEL 15/11/2026"];
const ONE_MATCH = "SQUALIFICA PER UNA GARA EFFETTIVA";
const ROSSI = "ROSSI MARIO (AURORA A.S.D.)";

const read = (...lines) => proposalsFor([...HEADING, ...lines].join("\n"));
const peopleIn = (...lines) => read(...lines).map(({ person, team }) => `${person}, ${team}`);

test.each([
  ["SQUALIFICA PER DUE GARE EFFETTIVE", { matches: 2 }],
  ["SQUALIFICA PER TRE GARA/E EFFETTIVA/E", { matches: 3 }],
  ["SQUALIFICA PER 4 (QUATTRO) GARE", { matches: 4 }],
  ["Squalifica 2 giornate:", { matches: 2 }],
  ["SQUALIFICA PER UN TURNO", { matches: 1 }],
  [
    "SQUALIFICA PER UNA GARA EFFETTIVA PER RECIDIVITA’ IN AMMONIZIONE (XIV INFR)",
    { matches: 1, yellowCount: 14 },
  ],
  [
    "SQUALIFICA PER UNA GARA PER RECIDIVA IN\nAMMONIZIONE (II INFR.)",
    { matches: 1, yellowCount: 2 },
  ],
  ["SQUALIFICA FINO AL 3/ 1/2027", { until: "2027-01-03" }],
  ["SQUALIFICA A TUTTO IL 3 GENNAIO 2027", { until: "2027-01-03" }],
  [
    "DIRIGENTI\nINIBIZIONE A SVOLGERE OGNI ATTIVITA' SINO AL 03.01.2027",
    { role: "official", until: "2027-01-03" },
  ],
  ["A CARICO DI ALLENATORI\nSQUALIFICA PER UNA GARA", { role: "coach", matches: 1 }],
  ["AMMONIZIONE CON DIFFIDA (IX INFR)", { isWarning: true, yellowCount: 9 }],
  ["INIBIZIONE A TEMPO OPPURE SQUALIFICA A GARE: FINO AL 3/ 1/2027", { until: "2027-01-03" }],
  ["SQUALIFICA\nFINO AL 3/1/2027", { until: "2027-01-03" }],
  [`${ONE_MATCH}\nPER RECIDIVITA' IN AMMONIZIONE (V INFR)`, { matches: 1, yellowCount: 5 }],
  ["CALCIATORI DIFFIDATI", { isWarning: true }],
  ["ENTRANO IN DIFFIDA", { isWarning: true }],
  ["I AMMONIZIONE DIFFIDA", { isWarning: true, yellowCount: 1 }],
])("«%s» gives %j", (title, terms) => {
  expect(read(title, ROSSI)).toEqual([
    {
      kind: "sanction",
      competition: "Eccellenza",
      team: "Aurora Calcio",
      person: "ROSSI MARIO",
      role: "player",
      ...terms,
    },
  ]);
});

test.each([
  ["in two columns", [ONE_MATCH, `${ROSSI}   D'ANGIO' GIAN LUCA (UNION 91)`]],
  ["after their title", [`${ONE_MATCH} - ${ROSSI}, D'ANGIO' GIAN LUCA (UNION 91).`]],
  [
    "before their reasons",
    [ONE_MATCH, `${ROSSI} Per aver spinto NERI UGO (BORGO)`, "D'ANGIO' GIAN LUCA (UNION 91)"],
  ],
  [
    "broken over lines",
    [ONE_MATCH, "ROSSI MARIO (AURORA", "CALCIO)", "D'ANGIO' GIAN LUCA", "(UNION 91)"],
  ],
  [
    "around a reason that names a cup",
    [
      ONE_MATCH,
      ROSSI,
      "Squalifica aggravata come in Coppa.",
      "12",
      "D'ANGIO' GIAN LUCA (UNION 91)",
    ],
  ],
  [
    "around a reason in capitals",
    [
      ONE_MATCH,
      ROSSI,
      "PER AVER SPINTO UN",
      "CALCIATORE AVVERSARIO.",
      "D'ANGIO' GIAN LUCA (UNION 91)",
    ],
  ],
])("people are read %s", (how, lines) => {
  expect(peopleIn(...lines)).toEqual([
    "ROSSI MARIO, Aurora Calcio",
    "D'ANGIO' GIAN LUCA, Union 91",
  ]);
});

test("a player called Coppa opens no cup", () => {
  expect(peopleIn(ONE_MATCH, "COPPA UGO (BORGO)")).toEqual(["COPPA UGO, Borgo 1920"]);
});

test("a player called Ammendola opens no list of fines", () => {
  expect(peopleIn(ONE_MATCH, "AMMENDOLA UGO (BORGO)")).toEqual(["AMMENDOLA UGO, Borgo 1920"]);
});

test("a club's name may be cut at 25 letters", () => {
  expect(peopleIn(ONE_MATCH, "NERI UGO (POLISPORTIVA SAN GEMOLO A)")).toEqual([
    "NERI UGO, Polisportiva San Gemolo Alto",
  ]);
});

test.each([
  "AMMONIZIONE (III INFR)",
  "II AMMONIZIONE",
  "AMMENDA CON DIFFIDA",
  "CALCIATORI NON ESPULSI",
  "DEPLORAZIONE",
  "III INFRAZIONE",
  "• AMMONIZIONE (I INFR)",
])("those under «%s» do not get the ban above", (title) => {
  expect(peopleIn(ONE_MATCH, ROSSI, title, "NERI UGO (BORGO)")).toEqual([
    "ROSSI MARIO, Aurora Calcio",
  ]);
});

test.each([
  ["club", [ONE_MATCH, "NERI UGO (MONTENEVE)"]],
  ["competition", ["COPPA ITALIA (FASE REGIONALE)", ONE_MATCH, ROSSI]],
  ["cup with a title on two lines", ["COPPA ITALIA", "ECCELLENZA", ONE_MATCH, ROSSI]],
  ["super cup", ["SUPERCOPPA ECCELLENZA", ONE_MATCH, ROSSI]],
])("a %s that we do not follow is passed over", (what, lines) => {
  expect(read(...lines)).toEqual([]);
});

test.each([
  ["a club that plays in two such leagues", ["UNDER 15", ONE_MATCH, ROSSI]],
  ["a club that only resembles ours", [ONE_MATCH, "NERI UGO (VIRTUS CORNO)"]],
  ["a day on which the team has no match", ["GARE DEL 11/11/2026", ONE_MATCH, ROSSI]],
  ["a league of an unknown name", ["GARE DEL CAMPIONATO CARNICO", ONE_MATCH, "NERI UGO (BORGO)"]],
  ["a ban with no length", ["SQUALIFICA FINO AL 31/11/2026", ROSSI]],
])("%s is a doubt", (what, lines) => {
  expect(read(...lines)).toMatchObject([{ kind: "doubt" }]);
});

test.each([
  "PER DUE GARE",
  "DUE GIORNATE DI SQUALIFICA",
  "b) Squalifica per due gare",
  "squalifica per due gare",
])("«%s» is a title of its own", (title) => {
  expect(read(ONE_MATCH, ROSSI, title, "NERI UGO (BORGO)")).toMatchObject([
    { matches: 1 },
    { matches: 2 },
  ]);
});

test.each([
  "PER AVER COLPITO CON UN PUGNO\nNERI UGO (BORGO) A GIOCO FERMO.",
  "Per aver offeso\nNERI UGO (BORGO)\nal termine della gara.",
  "Per aver spinto il dirigente\n12\nNERI UGO (BORGO)",
  "Si revoca la squalifica inflitta per errore a:\nNERI UGO (BORGO)",
  "RETTIFICA\nNERI UGO (BORGO)",
  "SQUALIFICA RIDOTTA DA TRE GARE A DUE\nNERI UGO (BORGO)",
])("the one named in %j is a doubt, and not banned", (text) => {
  expect(read(ONE_MATCH, ROSSI, text)).toMatchObject([
    { person: "ROSSI MARIO" },
    { kind: "doubt" },
  ]);
});

test("a reason with no full stop leaves the next person banned", () => {
  expect(peopleIn(ONE_MATCH, ROSSI, "Per proteste", "NERI UGO (BORGO) Per proteste")).toEqual([
    "ROSSI MARIO, Aurora Calcio",
    "NERI UGO, Borgo 1920",
  ]);
});

test("a ban for a red card and one for the yellows add up", () => {
  const forYellows = "SQUALIFICA PER UNA GARA PER RECIDIVITA' IN AMMONIZIONE (V INFR)";

  expect(read(ONE_MATCH, ROSSI, forYellows, ROSSI)).toMatchObject([{ matches: 2 }]);
});

test("a ban that is only mentioned makes the sum a doubt", () => {
  const forYellows = "SQUALIFICA PER UNA GARA PER RECIDIVITA' IN AMMONIZIONE (V INFR)";
  const mention = ["NERI UGO (BORGO)", "Si revoca la squalifica di:", ROSSI];

  expect(read(ONE_MATCH, ROSSI, forYellows, ...mention)[0]).toMatchObject({ kind: "doubt" });
});

test("a decision that is printed twice counts once", () => {
  expect(read(ONE_MATCH, ROSSI, ...HEADING, ONE_MATCH, ROSSI)).toMatchObject([{ matches: 1 }]);
});

describe("an errata corrige", () => {
  test("offers each sanction that it lists as a doubt, with its team", () => {
    expect(read("ERRATA CORRIGE", ONE_MATCH, ROSSI)).toMatchObject([
      { kind: "doubt", text: ROSSI },
      { kind: "doubt", teams: ["Aurora Calcio, Eccellenza"] },
    ]);
  });

  test("in prose is a doubt that quotes the line about our team", () => {
    const line = `La squalifica di ${ROSSI} si intende revocata.`;

    expect(read("ERRATA CORRIGE", "Nel C.U. n. 40 c'è un refuso.", line)).toMatchObject([
      { kind: "doubt", text: line },
    ]);
  });

  test("about other clubs is passed over", () => {
    expect(read("ERRATA CORRIGE", ONE_MATCH, "NERI UGO (ZAMBRONE)")).toEqual([]);
  });
});

describe("in a roster", () => {
  function place(name, ...players) {
    const roster = players.map((id) => ({
      id,
      lastName: id.split(", ")[0],
      firstName: id.split(", ")[1],
    }));
    const reading = {
      sanction: { name, role: "player" },
      candidates: [{ team: { id: "aurora" } }],
    };
    const { choices, doubt } = placeSanction(reading, new Map([["aurora", roster]]));
    return { ids: choices.map(({ player }) => player?.id ?? "by name"), isDoubt: doubt !== null };
  }

  test.each(["D'Angiò, Gianluca", "D'Angiò, Gian", "Dangio", "D'Angiò, G."])(
    "«D'ANGIO' GIAN LUCA» is %s",
    (player) => {
      expect(place("D'ANGIO' GIAN LUCA", player, "Luca")).toEqual({
        ids: [player],
        isDoubt: false,
      });
    },
  );

  test("a name that fits two players is a doubt between them", () => {
    expect(place("ROSSI M.", "Rossi, Mario", "Rossi, Marco")).toEqual({
      ids: ["Rossi, Mario", "Rossi, Marco"],
      isDoubt: true,
    });
  });

  test("a name that fits none is a doubt, and can still be saved", () => {
    expect(place("ROSSI MARIO", "Rossi, Marco", "Neri, Ugo")).toEqual({
      ids: ["Rossi, Marco", "by name"],
      isDoubt: true,
    });
  });
});
