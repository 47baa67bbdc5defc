import { halfTimeScoreOf } from "../../../functions/domain/match/events.js";
import { isCalledOff, isToBePlayed } from "../../../functions/domain/match/resultEntry.js";
import { placeOf } from "../../../functions/domain/teams/ground.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { formatScore } from "../../football/matches/labels.js";
import { DirectionsRow } from "./DirectionsRow.js";
import { MatchPreview } from "./MatchPreview.js";
import { Timeline } from "./Timeline.js";

const NO_EVENTS = {
  icon: "football-outline",
  title: "Nessun evento",
  sentence: "Per questa partita non risultano gol né cartellini.",
};

function whyNothingHappened(match) {
  if (match.awarded) {
    const sentence = "Il risultato è stato deciso dal giudice sportivo.";
    return { icon: "document-text-outline", title: "Partita non disputata", sentence };
  }
  if (isCalledOff(match)) {
    const sentence = "L'avversaria della squadra ritirata riposa.";
    return { icon: "close-circle-outline", title: "Non si gioca", sentence };
  }
  if (match.status === "postponed") {
    const sentence = "La data del recupero comparirà qui appena sarà fissata.";
    return { icon: "calendar-outline", title: "Partita rinviata", sentence };
  }
  const sentence = match.competition.liveCovered
    ? "Gol e cartellini compariranno qui appena arrivano dal campo."
    : "Questa competizione non ha la diretta: il risultato arriva a fine partita.";
  return { icon: "time-outline", title: "Ancora nessun evento", sentence };
}

function Details({ match, events }) {
  // A match that was covered live has this score in its timeline, at the whistle.
  const halfTimeScore = match.clock === null && events && halfTimeScoreOf(match, events);
  const place = placeOf(match);

  return (
    <ListCard>
      {halfTimeScore && (
        <ListRow icon="time-outline" title={`Primo tempo ${formatScore(halfTimeScore)}`} />
      )}
      {place && <DirectionsRow place={place} homeTeam={match.homeTeam} />}
    </ListCard>
  );
}

/** `events` is the query of the match's events. */
export function TimelineTab({ match, events }) {
  if (match.homeScore === null) {
    const explanation = <EmptyState {...whyNothingHappened(match)} />;
    return (
      <>
        {!isToBePlayed(match) && explanation}
        {!match.awarded && <MatchPreview match={match} />}
        {isToBePlayed(match) && explanation}
      </>
    );
  }
  return (
    <>
      <QueryState query={events}>
        {(data) =>
          data.length > 0 ? <Timeline match={match} events={data} /> : <EmptyState {...NO_EVENTS} />
        }
      </QueryState>
      <Details match={match} events={events.data} />
    </>
  );
}
