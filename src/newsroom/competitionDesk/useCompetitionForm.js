import { seasonOf } from "../../../functions/domain/time.js";
import { useEntityForm } from "../forms/useEntityForm.js";

function blankCompetition() {
  return {
    name: "",
    category: null,
    level: null,
    province: null,
    season: seasonOf(Date.now()),
    formula: "league",
    liveCovered: false,
    teamIds: [],
    matchLength: null,
    tieBreak: "goalDifference",
    leagueBanYellows: null,
    cupBanYellows: null,
    penalties: [],
    exclusions: [],
    tieOrders: [],
    zones: [],
  };
}

/** Two forms each show a part of a competition, and either saves the whole. */
export function useCompetitionForm(schema, competition) {
  return useEntityForm("newsroom.saveCompetition", schema, blankCompetition(), competition);
}
