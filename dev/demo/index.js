import { setRole, syncRoleClaim } from "../../functions/features/accounts/roles.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { adminContextOf } from "../emulators/adminContext.js";
import { withoutTriggers } from "../emulators/triggers.js";
import { localCaller } from "../localCaller.js";
import { LOGINS } from "../logins.js";
import { addDemoCommentary } from "./commentary.js";
import { addDemoCorrespondent } from "./correspondents.js";
import { addDemoCoverage } from "./coverage.js";
import { addDemoFollows } from "./follows.js";
import { generateRegion } from "./generateRegion.js";
import { addDemoInbox } from "./inbox.js";
import { withIncidents } from "./incidents.js";
import { firstYearOfSeasonAt } from "./kickoffs.js";
import { addDemoMedia } from "./media.js";
import { addDemoPress } from "./press.js";
import { addDemoSanctions } from "./sanctions.js";
import { addDemoStages } from "./stages.js";
import { storeRegion } from "./storeRegion.js";
import { addDemoSubscription } from "./subscription.js";

const LEAGUES = [
  {
    id: "eccellenza",
    name: "Eccellenza Girone A",
    category: "eccellenza",
    liveCovered: true,
    teamCount: 12,
    firstClub: 0,
    tieBreak: "headToHead",
    penalties: [{ teamId: "club-7-eccellenza", points: 1, reason: "Tesseramento irregolare" }],
    zones: [
      { kind: "promotion", from: 1, to: 1 },
      { kind: "playoff", from: 2, to: 5 },
      { kind: "playout", from: 8, to: 11 },
      { kind: "relegation", from: 12, to: 12 },
    ],
  },
  {
    id: "promozione",
    name: "Promozione Girone B",
    category: "promozione",
    liveCovered: false,
    teamCount: 9,
    firstClub: 12,
  },
  youthLeague("u19", "Juniores Under 19", false),
  youthLeague("u17", "Under 17 Élite", true),
  youthLeague("u16", "Under 16 Regionali", false),
  youthLeague("u15", "Under 15 Élite", true),
  youthLeague("u14", "Under 14 Regionali", false),
  {
    ...youthLeague("u14", "Under 14 Provinciali", false),
    id: "u14-provinciali",
    level: "provincial",
    province: "Portalba",
    firstClub: 12,
    resultsOnly: true,
  },
];

function youthLeague(category, name, liveCovered) {
  const level = liveCovered ? "elite" : "regional";
  return { id: category, name, category, level, liveCovered, teamCount: 6, firstClub: 0 };
}

function demoRegion(ownerId, now) {
  const region = generateRegion({
    seed: 1921,
    now,
    ownerId,
    leagues: LEAGUES,
    seasonCount: 3,
    // Line-ups are most of the time that a start takes.
    hasLineups: ({ seasonsAgo, round }) => seasonsAgo === 0 || round % 3 === 0,
  });
  return withIncidents(region, { competitionId: `promozione-${firstYearOfSeasonAt(now)}`, now });
}

async function createUser(context, login, role) {
  const { uid, email, displayName } = login;
  await context.auth.createUser({ ...login, emailVerified: role === "editor" });
  if (role === "editor") {
    await setRole(context, uid, role);
    await syncRoleClaim(context, { params: { userId: uid } });
  }
  return { id: uid, displayName, call: localCaller(context, { uid, token: { email, role } }) };
}

/** Gives the `{ suite, context, region, users }` that it made. */
export function fillWithDemoData(suite) {
  const context = adminContextOf(suite);
  return withoutTriggers(suite, async () => {
    const users = {
      desk: await createUser(context, LOGINS.desk, "editor"),
      reporter: await createUser(context, LOGINS.reporter, "editor"),
      correspondent: await createUser(context, LOGINS.correspondent, "reader"),
      subscriber: await createUser(context, LOGINS.subscriber, "reader"),
      reader: await createUser(context, LOGINS.reader, "reader"),
    };
    const region = demoRegion(users.desk.id, context.now());
    await storeRegion(context.db, region);

    const steps = [
      addDemoStages,
      addDemoPress,
      addDemoCommentary,
      addDemoMedia,
      addDemoSubscription,
      addDemoFollows,
      addDemoCoverage,
      addDemoSanctions,
      addDemoCorrespondent,
      addDemoInbox,
    ];
    const demo = { suite, context, region, users };
    for (const step of steps) await step(demo);
    await refreshLeaderboards(context);
    return demo;
  });
}
