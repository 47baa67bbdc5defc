import { scorersBySideSchema, scoreSchema } from "../match/commandSchema.js";
import { daySchema, fixtureSchema, timeSchema } from "../match/fixture.js";
import { idSchema, optionalText, requiredText, z } from "../schema.js";

const factSchema = z.discriminatedUnion(
  "kind",
  [
    z.object({
      kind: z.literal("result"),
      homeScore: scoreSchema,
      awayScore: scoreSchema,
      day: daySchema.nullish(),
      extraTime: z.boolean().nullish(),
      scorers: scorersBySideSchema.nullish(),
    }),
    z.object({ kind: z.literal("postponed") }),
    z.object({
      kind: z.literal("change"),
      day: daySchema,
      time: timeSchema,
      venue: fixtureSchema.shape.venue,
      wasPostponed: z.boolean().nullish(),
    }),
  ],
  "Tipo di notizia non riconosciuto.",
);

/**
 * A fact that an editor accepts. One that contradicts the match must name what it `replaces`, as
 * `standingOf` gave it. The desk `takesBack` a colleague's match rather than send a proposal.
 * One that answers a doubt has the `answerId` of the option that was chosen.
 */
export const decisionSchema = z.object({
  matchId: idSchema,
  homeTeamId: idSchema,
  awayTeamId: idSchema,
  fact: factSchema,
  replaces: optionalText("Risultato salvato", 60),
  takesBack: z.boolean().default(false),
  answerId: idSchema.nullish(),
  spelling: z.object({ teamId: idSchema, text: requiredText("Grafia", 80) }).nullish(),
});
