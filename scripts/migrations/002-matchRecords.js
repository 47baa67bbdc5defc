const EMPTY_RECORD_FIELDS = {
  events: [],
  lineups: { home: null, away: null },
  referee: null,
  minutesOverrides: {},
  ratings: {},
  people: {},
  playerIds: [],
  handledIds: [],
  revision: 1,
};

const EMPTY_MATCH_FIELDS = {
  time: null,
  venue: null,
  awarded: null,
  isRecovery: false,
  reopened: false,
  reportPublishedAt: null,
  reportCorrectedAt: null,
  version: 1,
  formId: null,
};

function renameSheet(sheet, { db, batch }) {
  batch.set(db.doc(`matchRecords/${sheet.id}`), { ...EMPTY_RECORD_FIELDS, ...sheet.data() });
  batch.delete(sheet.ref);
}

async function nameCompetitionOwner(snapshot, { batch, read }) {
  const match = snapshot.data();
  const competition = await read(`competitions/${match.competitionId}`);
  const competitionOwnerId = competition?.ownerId ?? match.editorIds[0];
  batch.set(snapshot.ref, { ...EMPTY_MATCH_FIELDS, ...match, competitionOwnerId });
}

export default {
  format: 2,
  title: "match sheets become match records, and a match names its competition's owner",
  steps: [
    { collection: "matchSheets", change: renameSheet },
    { collection: "matches", change: nameCompetitionOwner },
  ],
};
