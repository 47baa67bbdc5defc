import { createHash } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";

const NAME_AND_SUFFIX = /^(.*?\S)\s+(\(?(?:sq(?:uadra)?\.? ?["“]?[a-e]|["“]?b)["”]?\)?)$/i;
const SENIOR_CATEGORIES = ["eccellenza", "promozione"];
const NEW_ENTITY = { archived: false, version: 1, formId: null };

function split(name) {
  const [, clubName = name, suffix = null] = name.match(NAME_AND_SUFFIX) ?? [];
  return { clubName, suffix };
}

// Every town has its "Comunale", so two clubs never share a ground.
function groundIdOf(clubId, venue) {
  return createHash("sha256").update(`${clubId} ${venue}`).digest("hex").slice(0, 24);
}

/** Notes the venue that more than half of the home matches of a team's last season name. */
async function noteUsualVenue(team, { db, batch }) {
  const atHome = db.collection("matches").where("homeTeamId", "==", team.id);
  const { docs } = await atHome.select("venue", "competition.season").get();
  const seasonOf = (match) => match.get("competition.season");
  const lastSeason = docs.map(seasonOf).sort().at(-1);
  const venues = docs
    .filter((match) => seasonOf(match) === lastSeason)
    .map((match) => match.get("venue"));
  const isUsual = (venue) => venues.filter((other) => other === venue).length > venues.length / 2;
  const clubName = split(team.get("name")).clubName;
  batch.update(team.ref, { clubName, usualVenue: venues.find(isUsual) ?? null });
}

// Until now teams with one name were taken for one club. They stay one unless anything says otherwise.
function mightDiffer(teams) {
  const disagreeOn = (valueOf) => new Set(teams.map(valueOf).filter(Boolean)).size > 1;
  const places = teams.map(({ name, category }) => {
    const letter = split(name).suffix?.match(/([a-e])\W*$/i)[1] ?? "a";
    return `${SENIOR_CATEGORIES.includes(category) ? "senior" : category} ${letter.toLowerCase()}`;
  });
  return (
    new Set(places).size < teams.length ||
    disagreeOn((team) => team.crestUrl) ||
    disagreeOn((team) => team.usualVenue) ||
    disagreeOn(shortNameOf)
  );
}

function shortNameOf({ shortName }) {
  return shortName ? split(shortName).clubName : null;
}

/** The teams of a team's club, itself included, by id. */
async function readSides(db, team) {
  const { docs } = await db.collection("teams").where("clubName", "==", team.clubName).get();
  const namesakes = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  if (mightDiffer(namesakes)) return [team];
  return namesakes.filter(({ ownerId }) => ownerId === team.ownerId);
}

async function joinClub(snapshot, { db, batch }) {
  const team = { ...snapshot.data(), id: snapshot.id };
  const sides = await readSides(db, team);
  const clubId = sides[0].id;
  const groundId = team.usualVenue && groundIdOf(clubId, team.usualVenue);
  // A side whose ground is unknown must not be given the others'.
  const isClubsGround = sides.every((side) => side.usualVenue);

  const { suffix } = split(team.name);
  batch.update(snapshot.ref, { clubId, suffix, groundId: isClubsGround ? null : groundId });
  if (team.id !== clubId) return;
  batch.set(db.doc(`clubs/${clubId}`), {
    ...NEW_ENTITY,
    id: clubId,
    ownerId: team.ownerId,
    archived: sides.every((side) => side.archived),
    name: team.clubName,
    shortName: sides.map(shortNameOf).find(Boolean) ?? null,
    crestUrl: sides.map((side) => side.crestUrl).find(Boolean) ?? null,
    town: null,
    groundId: isClubsGround ? groundId : null,
    ground: null,
    spellings: [],
    formerNames: [],
  });
}

// The rebuild makes a match's copy of its ground from the id.
async function makeGround(match, { db, batch, read }) {
  const name = match.get("venue");
  const team = await read(`teams/${match.get("homeTeamId")}`);
  if (!name || !team) return;

  const { ownerId } = await read(`clubs/${team.clubId}`);
  const id = groundIdOf(team.clubId, name);
  const fields = { name, address: null, surface: null, note: team.clubName };
  batch.set(db.doc(`grounds/${id}`), { ...NEW_ENTITY, id, ownerId, ...fields });
  batch.update(match.ref, { ground: { id }, groundId: name === team.usualVenue ? null : id });
}

async function redirectCrest(upload, { batch, read }) {
  const team = upload.get("kind") === "crest" && (await read(`teams/${upload.get("targetId")}`));
  if (team) batch.update(upload.ref, { targetId: team.clubId });
}

function removeNotes(team, { batch }) {
  batch.update(team.ref, { clubName: FieldValue.delete(), usualVenue: FieldValue.delete() });
}

export default {
  format: 7,
  title: "teams get their clubs, and venues become grounds",
  steps: [
    { collection: "teams", change: noteUsualVenue },
    { collection: "teams", change: joinClub },
    { collection: "matches", change: makeGround, pageSize: 200 },
    { collection: "mediaUploads", change: redirectCrest },
    { collection: "teams", change: removeNotes, pageSize: 400 },
  ],
};
