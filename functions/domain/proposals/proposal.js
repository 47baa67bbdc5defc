import { commandSchema } from "../match/commandSchema.js";
import { playerSchema } from "../players/player.js";
import { idSchema, z } from "../schema.js";

// A proposal is what someone knows about a match that they may not change. Whatever its `kind`, it
// says so in the match's own commands, which take effect only if the match's owner accepts it.

export const PROPOSAL_KINDS = ["taps", "notice"];
export const PROPOSAL_STATUSES = ["pending", "accepted", "declined"];

const MAX_COMMANDS = 500;
const MAX_NEW_PLAYERS = 60;

/** Taps and results tell what happened. A desk's other commands, such as an award, decide it. */
export function canBeProposed({ type, at }) {
  return type === "recordResult" || (Boolean(at) && type !== "award");
}

/** `newPlayers` are those whom the commands name and no roster has yet. */
export const proposalSchema = z.object({
  matchId: idSchema,
  kind: z.enum(PROPOSAL_KINDS, "Tipo di proposta non riconosciuto."),
  commands: z
    .array(commandSchema.refine(canBeProposed, "Questa operazione non si può proporre."))
    .max(MAX_COMMANDS, `Una proposta ha al massimo ${MAX_COMMANDS} operazioni.`),
  newPlayers: z
    .array(z.object({ id: idSchema, fields: playerSchema }))
    .max(MAX_NEW_PLAYERS, `Una proposta ha al massimo ${MAX_NEW_PLAYERS} nuovi giocatori.`)
    .default([]),
});

export function readerIdsOf(senderId, match) {
  return [...new Set([senderId, match.ownerId, match.competitionOwnerId])];
}
