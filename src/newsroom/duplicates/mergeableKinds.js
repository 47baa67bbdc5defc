import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { PlayerRow, TeamRow } from "../../football/pickers/EntityRows.js";
import { teamTitleOfPlayer } from "../../football/pickers/labels.js";
import { PlayerPickerSheet } from "../../football/pickers/PlayerPickerSheet.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { playerSource } from "../../football/players/queries.js";
import { teamSource } from "../../football/teams/queries.js";
import { countOf } from "../../utils/numbers.js";

/** How the two kinds of entity that can be merged are shown. */
export const MERGEABLE_KINDS = {
  player: {
    EntityRow: PlayerRow,
    Picker: PlayerPickerSheet,
    sourceOf: playerSource,
    deskOf: (playerId) => ["PlayerDesk", { playerId }],
    factsOf: (player) => [teamTitleOfPlayer(player), player.birthYear, player.hidden && "Nascosto"],
    distinctLabel: "Non sono la stessa persona",
  },
  team: {
    EntityRow: TeamRow,
    Picker: TeamPickerSheet,
    sourceOf: teamSource,
    deskOf: (teamId) => ["TeamDesk", { teamId }],
    factsOf: ({ category, competitionCount }) => [
      CATEGORY_LABELS[category],
      countOf(competitionCount, "competizione", "competizioni"),
    ],
    distinctLabel: "Non sono la stessa squadra",
  },
};
