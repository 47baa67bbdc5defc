import { minuteAt } from "../../functions/domain/match/clock.js";
import { isLive } from "../../functions/domain/match/status.js";
import { randomId } from "../newsroomCalls.js";

const UPDATES = [
  {
    minute: 2,
    text: "Terreno pesante e tribunetta piena. Gli ospiti partono con la difesa a tre.",
  },
  {
    minute: 9,
    text: "Prima occasione: destro dal limite, il portiere ci arriva con la punta delle dita.",
  },
  { minute: 21, text: "Si gioca soprattutto a centrocampo, con molti falli e poche idee." },
  { minute: 34, text: "Traversa! Colpo di testa su calcio d'angolo, poi la difesa libera." },
  { minute: 52, text: "La ripresa ha un altro ritmo: le squadre si allungano." },
];

/** What the reporter of each live match has written so far. */
export async function addDemoCommentary({ context, region, users: { desk } }) {
  async function comment({ match }) {
    const { minute } = minuteAt(match, context.now());
    for (const fields of UPDATES.filter((update) => update.minute <= minute)) {
      const change = { id: randomId(), updateId: randomId(), fields };
      await desk.call("matches.saveUpdate", { matchId: match.id, ...change });
    }
  }

  await Promise.all(region.matches.filter(({ match }) => isLive(match)).map(comment));
}
