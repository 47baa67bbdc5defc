import { aCompetitionOf } from "../../../tests/support/bracketInMemory.js";
import {
  aGroupStage,
  aKnockOut,
  aRound,
  place,
  team,
  winnerOf,
} from "../../../tests/support/stages.js";
import { requirePlayablePlan } from "./checkPlan.js";
import { planSchema } from "./plan.js";

const TEAM_IDS = [..."ABCDEFGHIJKLMNOPQRST"];
const CUP = aCompetitionOf(TEAM_IDS, "cup");
const PAIR = [team("A"), team("B")];

const aFinal = (sides, settings) => aKnockOut(aRound("Finale", { final: sides }, settings));
const aFullGroup = (id) =>
  aGroupStage(`stage-${id}`, { [id]: TEAM_IDS.map(team) }, { meetings: 2 });

test.each([
  ["Finale: una squadra non è iscritta alla competizione.", [aFinal([team("A"), team("Z")])]],
  ["Finale: «A» compare due volte.", [aFinal([team("A"), team("A")])]],
  ["Finale: dipende da una sfida che non la precede.", [aFinal([team("A"), winnerOf("final")])]],
  ["Finale: la classifica non ha una 1ª squadra.", [aFinal([team("A"), place(1)])]],
  [
    "Finale: Girone X non ha una 3ª squadra.",
    [aGroupStage("groups", { X: PAIR }), aFinal([team("C"), place(3, "X")])],
  ],
  ["senza una classifica non c'è una meglio piazzata", [aFinal(PAIR, { host: "betterPlaced" })]],
  ["è fuori dalla stagione 2025/26.", [aFinal(PAIR, { dates: [{ day: "2027-05-09" }] })]],
  ["Le fasi avrebbero 760 partite: al massimo 600.", [aFullGroup("X"), aFullGroup("Y")]],
])("a plan is refused with: %s", (message, stages) => {
  expect(() => requirePlayablePlan(planSchema.parse({ stages }), CUP)).toThrow(message);
});
