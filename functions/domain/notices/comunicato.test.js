import { outcomeOf } from "../../../tests/support/notices.js";

const RESULTS = "RISULTATI UFFICIALI GARE DEL 15/11/2026";
const BLOCK = "GIRONE A - 3 Giornata - A";

describe("official results", () => {
  test.each([
    ["COLLE - DUNE - UNION 91 2 - 1", "e2 2-1"],
    ["AURORA CALCIO A.S.D. - BORGO 1920 S.R.L. 10 - 0", "e1 10-0"],
    ["POLISPORTIVA SAN GEMOLO A - ISOLABELLA 0 - 0", "e4 0-0"],
    ["VIRTUS ESTE - FONTE 3 1 - 2 dts", "e3 1-2"],
    ["VIRTUS ESTE - FONTE 3 RINV.", "e3 postponed"],
    ["VIRTUS ESTE - FONTE 3 S.I.A.", "doubt e3"],
    ["COLLE - DUNE - UNION 91 - B", "doubt e2"],
    ["COLLE - DUNE - UNION 91 D VIRTUS ESTE - FONTE 3 1 - 0", "doubt e2; e3 1-0"],
    ["COLLE - DUNE - UNION 91 3 - 0 G", "doubt e2"],
    ["COLLE - DUNE - UNION 91 5 - 6 dcr", "doubt e2"],
    ["COLLE - DUNE - UNION 91 3 - 0 a tavolino", "doubt e2"],
    ["COLLE - DUNE - LUPI GRIGI 1 - 0", "doubt e2"],
  ])("«%s» gives %s", (row, outcome) => {
    expect(outcomeOf("3.10 ECCELLENZA 2026-27", RESULTS, BLOCK, row)).toBe(outcome);
  });

  test("each of two columns has its own footnotes", () => {
    expect(
      outcomeOf(
        "GIOVANISSIMI",
        RESULTS,
        `${BLOCK} GIRONE B - 3 Giornata - A`,
        "(1) ISOLABELLA - COLLE - DUNE sq.B 1 - 0 (1) FONTE 3 - 4 TORRI 2 - 2",
        "(1) - disputata il 13/11/2026 (1) - disputata il 16/11/2026",
      ),
    ).toBe("r2 1-0 2026-11-13; p3 2-2 2026-11-16");
  });

  test("the level tells apart two leagues in which the same clubs meet", () => {
    expect(outcomeOf("UNDER 15 PROVINCIALI", RESULTS, "AURORA - BORGO 1920 1 - 0")).toBe("p1 1-0");
  });

  test("a recovery is found by its matchday, and gets the day on which it was played", () => {
    expect(
      outcomeOf(
        "ECCELLENZA",
        "RISULTATI UFFICIALI GARE DELL'11/11/2026",
        "GIRONE A - 1 Giornata - A",
        "FONTE 3 - AURORA 0 - 1",
      ),
    ).toBe("e7 0-1 2026-11-11");
  });

  test.each([
    "COPPA ITALIA ECCELLENZA",
    "ECCELLENZA FEMMINILE",
    "CALCIO A 5 SERIE C",
    "ESORDIENTI",
  ])("a result under «%s» is not the league's", (heading) => {
    expect(outcomeOf("ECCELLENZA", heading, RESULTS, BLOCK, "COLLE - DUNE - UNION 91 2 - 1")).toBe(
      "",
    );
  });

  test("last season's result of the same matchday is a doubt", () => {
    expect(
      outcomeOf("ECCELLENZA", RESULTS.replace("2026", "2025"), BLOCK, "AURORA - BORGO 1 - 0"),
    ).toBe("doubt e1");
  });

  test("a score in the judge's decisions is passed over", () => {
    expect(
      outcomeOf(RESULTS, "GIUDICE SPORTIVO", "ECCELLENZA", "COLLE - DUNE - UNION 91 0 - 3"),
    ).toBe("");
  });

  test("a match among those of a girone that we do not follow is a doubt", () => {
    const others = ["MONTE - NEVE 1 - 0", "OLMO - PINO 1 - 0", "RIVA - SASSO 1 - 0"];

    expect(outcomeOf("UNDER 15", RESULTS, BLOCK, "AURORA - BORGO 1 - 0", ...others)).toBe(
      "doubt r1",
    );
  });
});

describe("changes", () => {
  test.each([
    [
      "A 4 A UNION 91 VIRTUS ESTE 21/11/2026 18:00 VIA AURORA 2, BORGO",
      "e6 2026-11-21 18:00 VIA AURORA 2, BORGO",
    ],
    ["BORGO COLLE - DUNE IL LAGO N.2 22/11/26 9:00 4A", "e5 2026-11-22 09:00 IL LAGO N.2"],
    ["21/11/2026 4 A UNION 91 V. ESTE 22/11/2026 17.30 15.00", "e6 2026-11-21 17:30"],
    ["A 4 R VIRTUS ESTE UNION 91 06/03/2027 15:00", "e8 2027-03-06 15:00"],
    [
      "La gara Union 91 - Virtus Este del 22/11/2026 si gioca il 21/11/2026 alle ore 18:00",
      "e6 2026-11-21 18:00",
    ],
    ["A 4 A UNION 91 VIRTUS ESTE DATA DA DESTINARSI", "e6 postponed"],
    ["A 4 A UNION 91 VIRTUS ESTE 22/11/2026 21/11/2026 18:00", "doubt e6"],
    ["UNION 91 VIRTUS ESTE 21/11/2026 18:00 A PORTE CHIUSE", "e6 2026-11-21 18:00"],
    ["UNION 91 VIRTUS ESTE sabato 21/11 ore 18:00", "e6 2026-11-21 18:00"],
    ["A 4 A UNION 91 VIRTUS ESTE 06/01 ore 18:00", "e6 2027-01-06 18:00"],
    ["UNION 91 VIRTUS ESTE 21/11/2026 18:00 VIA 4 NOVEMBRE", "e6 2026-11-21 18:00 VIA 4 NOVEMBRE"],
    [
      "La gara Union 91 - Virtus Este del 22/11/2026 ore 15.00 è anticipata a sabato 21 novembre ore 18.00",
      "e6 2026-11-21 18:00",
    ],
    [
      "La gara Union 91 - Virtus Este si gioca alle ore 18.00 del 21/11/2026",
      "e6 2026-11-21 18:00",
    ],
    ["UNION 91 VIRTUS ESTE sabato ore 18:00", "doubt e6"],
    [
      "Gara Union 91 - Virtus Este di domenica 22/11/2026 anticipata a sabato ore 18.00",
      "doubt e6",
    ],
    ["A 4 A UNION 91 VIRTUS ESTE 22/11/2026 15:00 RINVIATA", "doubt e6"],
    ["A 4 A UNION 91 VIRTUS ESTE 21/11/2026 18:00 ANNULLATA", "doubt e6"],
    ["A 4 A UNION 91 VIRTUS ESTE 22/11/2025 18:00", "doubt e6"],
    ["A 4 A UNION 91 VIRTUS ESTE 21/11/2026 ore 18", "doubt e6"],
    ["A 4 A UNION 91 VIRTUS ESTE 31/11/2026 18:00", "doubt e6"],
    ["A 4 A VIRTUS ESTE UNION 91 22/11/2026 15:00", "doubt e6"],
    ["A 4 A UNION 91 21/11/2026 18:00 CAMPO VIRTUS ESTE", "doubt e6"],
  ])("«%s» gives %s", (row, outcome) => {
    expect(outcomeOf("MODIFICHE AL PROGRAMMA GARE", "ECCELLENZA", row)).toBe(outcome);
  });

  test("a row that a PDF broke over several lines is one change", () => {
    expect(
      outcomeOf(
        "Recupero gare",
        "ECCELLENZA",
        "A 4 A UNION 91 VIRTUS",
        "ESTE",
        "21/11/2026 18:00 COMUNALE",
        "VIA ALTA",
      ),
    ).toBe("e6 2026-11-21 18:00 COMUNALE VIA ALTA");
  });

  test("a row with only a time has the day of its heading", () => {
    expect(
      outcomeOf(
        "ANTICIPI GARE",
        "4 GIORNATA ANDATA SABATO 21.11.2026",
        "ECC UNION 91 – VIRTUS ESTE 14:30",
      ),
    ).toBe("e6 2026-11-21 14:30");
  });

  test("a title with a date changes both the competition and the day", () => {
    expect(
      outcomeOf(
        "ANTICIPI GARE",
        "ECCELLENZA",
        "UNDER 15 - 28/11/2026",
        "UNION 91 VIRTUS ESTE 14:30",
      ),
    ).toBe("r3 2026-11-28 14:30");
  });

  test("a heading's day needs no year", () => {
    expect(outcomeOf("RECUPERO GARE", "Mercoledì 2 dicembre", "COLLE - DUNE UNION 91 20:30")).toBe(
      "e2 2026-12-02 20:30",
    );
  });

  test.each([
    ["02/12/2026", "COLLE - DUNE UNION 91 20:30"],
    ["La gara Colle - Union 91 del 15/11/2026 ore 14.30", "si disputerà il 02/12/2026"],
  ])("a change whose day may be on another line is a doubt: «%s», «%s»", (first, second) => {
    expect(outcomeOf("RECUPERO GARE", first, second)).toBe("doubt e2");
  });

  test("with no heading or matchday, clubs that meet in two competitions are a doubt", () => {
    expect(outcomeOf("VARIAZIONI AL PROGRAMMA GARE", "UNION 91 VIRTUS ESTE 21/11/2026 18:00")).toBe(
      "doubt e6 r3",
    );
  });

  test("a postponement and its recovery in one comunicato are one change", () => {
    expect(
      outcomeOf(
        "ECCELLENZA",
        RESULTS,
        "COLLE - DUNE - UNION 91 RINV.",
        "Recupero gare",
        "A 3 A COLLE - DUNE UNION 91 02/12/2026 20:30",
      ),
    ).toBe("e2 2026-12-02 20:30");
  });
});

describe("two rows that give a match the same new kick-off", () => {
  const ROW = "Borgo 1920 - Colle - Dune 21/11/2026 20:30";
  const read = (...rows) => outcomeOf("VARIAZIONI AL PROGRAMMA GARE", "ECCELLENZA", ...rows);

  test("are one change if only one names the ground", () => {
    expect(read(ROW, `${ROW} Le Querce`)).toBe("e5 2026-11-21 20:30 Le Querce");
  });

  test("are a doubt if they name different grounds", () => {
    expect(read(`${ROW} Campo Verdi`, `${ROW} Le Querce`)).toBe("doubt e5");
  });
});
