import { useMutation } from "@tanstack/react-query";
import { nextCategoryOf, seasonAfter } from "../../../functions/domain/competitions/season.js";
import { z } from "../../../functions/domain/schema.js";
import { placementsOf, teamIdsPlacedIn } from "../../../functions/domain/seasons/placements.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";
import { useCall, useServerQuery } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { doubtsOf } from "./labels.js";

const KEPT_PLAN = {
  name: "seasonEnd",
  schema: z.object({
    choices: z.record(z.string(), z.string().nullable()),
    skippedIds: z.array(z.string()),
  }),
};

const EARLY_QUESTION = {
  title: "Alcuni verdetti sono provvisori",
  message: "Se cambiano, dovrai correggere a mano le squadre della nuova stagione.",
  confirmLabel: "Crea lo stesso",
};

function squadsQuestionOf(season, isOver) {
  const sentences = [
    !isOver && "Alcuni campionati giovanili non sono finiti.",
    `Chi nella ${seasonAfter(season)} sarà fuori età passa subito alla squadra successiva della società, che viene creata se manca.`,
    "Chi non ha l'anno di nascita resta dov'è.",
  ];
  return {
    title: "Far salire le rose giovanili?",
    message: sentences.filter(Boolean).join(" "),
    confirmLabel: "Falle salire",
    cancelLabel: "Non ora",
  };
}

/** The editor's competitions of a season, where each of their teams is to play next, and the two steps. */
export function useSeasonEnd(season) {
  const { dialogs } = useServices();
  const call = useCall();
  const query = useServerQuery("newsroom.getSeasonEnd", { season });
  const kept = useKeptOnPhone(KEPT_PLAN, season);
  const { choices = {}, skippedIds = [] } = kept.value ?? {};
  useLeaveGuard(Boolean(kept.value), { onLeave: () => kept.keep(null) });

  const competitions = query.data ?? [];
  const open = competitions.filter(({ id, next }) => !next && !skippedIds.includes(id));
  const youth = competitions.filter(({ category }) => nextCategoryOf(category));
  const isYouthOver = !youth.some(doubtsOf);
  const placements = placementsOf(competitions, { choices, skippedIds });

  const moving = useMutation({ mutationFn: () => call("newsroom.moveSquadsUp", { season }) });

  async function moveSquadsUp() {
    if (await dialogs.confirm(squadsQuestionOf(season, isYouthOver))) moving.mutate();
  }

  async function storeSeason() {
    const wanted = open.map((one) => ({ id: one.id, teamIds: teamIdsPlacedIn(one, placements) }));
    await call("newsroom.startSeason", { season, competitions: wanted });
    await query.refetch({ cancelRefetch: false });
    kept.keep(null);
  }

  const starting = useMutation({ mutationFn: storeSeason });

  async function start() {
    if (open.some(doubtsOf) && !(await dialogs.confirm(EARLY_QUESTION))) return;
    const offersSquads = isYouthOver && open.some((one) => youth.includes(one));
    starting.mutate(undefined, { onSuccess: offersSquads ? moveSquadsUp : undefined });
  }

  function want({ id }, isWanted) {
    const others = skippedIds.filter((other) => other !== id);
    kept.keep({ choices, skippedIds: isWanted ? others : [...others, id] });
  }

  function place({ key }, destinationId) {
    kept.keep({ choices: { ...choices, [key]: destinationId }, skippedIds });
  }

  return {
    query,
    open,
    placements,
    hasYouth: youth.length > 0,
    want,
    place,
    start,
    starting,
    moveSquadsUp,
    moving,
  };
}
