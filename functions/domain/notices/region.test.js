import { createRandom } from "../../../dev/demo/random.js";
import { doubleRoundRobin } from "../../../dev/demo/roundRobin.js";
import { inItalian } from "../../../tests/support/dates.js";
import { proposalsFor } from "../../../tests/support/notices.js";
import { addDays } from "../time.js";

const TOWNS =
  "Alba,Albarosa,Torre,Torre Alta,San Vito,San Vitale,Rivalta,Rivolta,Borgo,Città di Lago".split(
    ",",
  );
const STYLES = [
  "%",
  "Real %",
  "Virtus % 1921",
  "Union % 91",
  "Polisportiva Comunale %",
  "% 3",
  "% - Pianello",
  "Pro % Calcio",
];
const LEAGUES = [
  ["Promozione", "promozione", "promo"],
  ["Prima Categoria", "prima", "1^ categoria"],
  ["Under 15 Regionali", "u15", "U.15 reg."],
  ["Under 15 Provinciali", "u15", "giovanissimi provinciali"],
];
const TEAMS_IN_GIRONE = 16;
const MATCHDAY = 17;
const dayOfMatchday = (matchday) => addDays("2026-09-06", 7 * matchday);

/** Sixteen gironi whose clubs share words, end in numbers, hold a dash and field second teams. */
function aRegion(random) {
  const clubs = TOWNS.flatMap((town) => STYLES.map((style) => style.replace("%", town)));
  const competitions = LEAGUES.flatMap(([league, category, nickname]) => {
    const pool = [
      ...clubs,
      ...clubs.filter(() => random.chance(0.15)).map((club) => `${club} sq.B`),
    ];
    const draw = () => pool.splice(random.between(0, pool.length - 1), 1)[0];
    return [..."ABCD"].map((girone) => {
      const name = `${league} Girone ${girone}`;
      const matches = doubleRoundRobin(Array.from({ length: TEAMS_IN_GIRONE }, draw)).flatMap(
        (pairs, index) =>
          pairs.map(([home, away]) => ({
            id: `${name}: ${home} v ${away}`,
            matchday: index + 1,
            date: dayOfMatchday(index + 1),
            time: "15:00",
            home,
            away,
          })),
      );
      return { name, category, league, girone, nickname, matches };
    });
  });
  return { today: addDays(dayOfMatchday(MATCHDAY), 4), competitions };
}

function printed(name) {
  const club = name.replace(" sq.B", "").toUpperCase();
  if (!name.endsWith("sq.B")) return club.slice(0, 25);
  return club.length > 20 ? `${club.slice(0, 21)}SQ.B` : `${club} sq.B`;
}

function typed(name) {
  return name
    .replace(/Polisportiva | Calcio| 1921/, "")
    .replace("sq.", "")
    .toLowerCase();
}

function aScore(match, random) {
  return {
    kind: "result",
    match: match.id,
    homeScore: random.between(0, 11),
    awayScore: random.between(0, 4),
  };
}

const RESULTS = {
  share: 0.98,
  matchday: MATCHDAY,
  headingOf: ({ league, girone }) => [
    league.toUpperCase(),
    `RISULTATI UFFICIALI GARE DEL ${inItalian(dayOfMatchday(MATCHDAY))}`,
    `GIRONE ${girone} - 2 Giornata - R`,
  ],
  factOf: aScore,
  lineOf: ({ home, away, homeScore, awayScore }) =>
    `${printed(home)} - ${printed(away)} ${homeScore} - ${awayScore}`,
};

const CHANGES = {
  share: 0.95,
  matchday: MATCHDAY + 1,
  headingOf: ({ league }) => ["VARIAZIONI AL PROGRAMMA GARE", league.toUpperCase()],
  factOf: (match, random) => ({
    kind: "change",
    match: match.id,
    date: addDays(match.date, random.between(-2, 20)),
    time: "18:30",
    venue: `COMUNALE ${random.pick(TOWNS)} VIA ${random.pick(TOWNS)} 3`.toUpperCase(),
  }),
  lineOf: ({ girone, home, away, date, time, venue }) =>
    `${girone} 3 R ${typed(home)} ${typed(away)} ${inItalian(date)} ${time} ${venue}`.toUpperCase(),
};

const MESSAGES = {
  share: 0.95,
  matchday: MATCHDAY,
  headingOf: () => [],
  factOf: aScore,
  lineOf({ nickname, homeScore, awayScore, ...match }, random) {
    const [home, away] = [typed(match.home), typed(match.away)];
    const result = random.pick([
      `${home} ${away} ${homeScore}-${awayScore}`,
      `${home} - ${away} ${homeScore} a ${awayScore}`,
      `${home} vs ${away} ${homeScore}/${awayScore}`,
      `${home} ${homeScore} ${away} ${awayScore}`,
    ]);
    const text = random.pick([`${nickname} ${result}`, `${result} ${nickname}`]);
    return `${inItalian(match.date)}, 18:00 - Gino: ${text}`;
  },
};

describe.each(Object.entries({ RESULTS, CHANGES, MESSAGES }))("%s", (name, layout) => {
  const expected = [];
  const placed = [];

  beforeAll(() => {
    for (const seed of [1921, 1946]) {
      const random = createRandom(seed);
      const region = aRegion(random);
      const lines = [];
      for (const competition of region.competitions) {
        lines.push(...layout.headingOf(competition));
        for (const match of competition.matches.filter(
          ({ matchday }) => matchday === layout.matchday,
        )) {
          const fact = layout.factOf(match, random);
          expected.push(JSON.stringify(fact));
          lines.push(layout.lineOf({ ...competition, ...match, ...fact }, random));
        }
      }
      const sure = proposalsFor(lines.join("\n"), region).filter(({ kind }) => kind !== "doubt");
      placed.push(...sure.map((proposal) => JSON.stringify(proposal)));
    }
  });

  test("none is placed wrongly", () => {
    expect(placed.filter((proposal) => !expected.includes(proposal))).toEqual([]);
  });

  test(`at least ${100 * layout.share}% are placed with no question`, () => {
    expect(placed.length / expected.length).toBeGreaterThanOrEqual(layout.share);
  });
});
