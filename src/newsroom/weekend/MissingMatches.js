import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { resultStateOf, saturdayFor } from "../../../functions/domain/match/weekend.js";
import { IconButton } from "../../components/Button.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { formatKickoff, matchTitleOf } from "../../football/matches/labels.js";
import { matchdaySource } from "../../football/matches/queries.js";
import { useStatusLabel } from "../../football/matches/useStatusLabel.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { useStaffNames } from "../desk/useStaff.js";
import { useProposals } from "../proposals/useProposals.js";

function useWhomToAsk(match, correspondents) {
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const ofClubs = SIDES.map((side) => teamOn(match, side)).flatMap(({ id, shortName }) =>
    (correspondents?.[id] ?? []).map((name) => `${name} (${shortName})`),
  );
  const people = match.ownerId === userId ? ofClubs : [nameOf(match.ownerId), ...ofClubs];
  if (people.length > 0) return `Chiedi a ${people.join(", ")}`;
  return correspondents ? "Nessun corrispondente" : null;
}

function MissingMatch({ match, correspondents, hasProposal }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const whomToAsk = useWhomToAsk(match, correspondents);
  const status = useStatusLabel(match);
  const kickoff = formatKickoff(match, useToday());
  const title = matchTitleOf(match);
  const lines = [
    match.status === "scheduled" ? kickoff : `${kickoff} · ${status}`,
    hasProposal ? "C'è una proposta da decidere" : whomToAsk,
  ];
  const ask = () => dialogs.shareText(`Ciao, com'è finita ${title} (${match.competition.name})?`);

  return (
    <ListRow
      title={title}
      subtitle={lines.filter(Boolean).join("\n")}
      trailing={
        hasProposal ? undefined : (
          <IconButton
            icon="chatbubble-outline"
            label={`Chiedi il risultato di ${title}`}
            onPress={ask}
          />
        )
      }
      onPress={() => navigation.navigate("MatchDesk", { matchId: match.id })}
    />
  );
}

/** The editor's matches of one matchday and weekend that lack a result, with whom to ask. */
export function MissingMatches({ competitionId, matchday, saturday }) {
  const { userId } = useAccount();
  const today = useToday();
  const { pending } = useProposals();
  const query = useLiveQuery(matchdaySource(competitionId, matchday));
  const matches = query.data ?? [];
  const teamIds = matches.flatMap((match) => match.teamIds);
  const { data: correspondents } = useServerQuery(
    "correspondents.listOfTeams",
    { teamIds },
    { enabled: teamIds.length > 0 },
  );
  const missing = matches
    .filter((match) => resultStateOf(match) === "awaited")
    .filter(({ day }) => day <= today && saturdayFor(day) === saturday)
    .filter(({ ownerId, competitionOwnerId }) => [ownerId, competitionOwnerId].includes(userId));

  function rowOf(match) {
    const hasProposal = pending.some(({ matchId }) => matchId === match.id);
    return (
      <Fragment key={match.id}>
        <Divider />
        <MissingMatch match={match} correspondents={correspondents} hasProposal={hasProposal} />
      </Fragment>
    );
  }

  return <QueryState query={query}>{() => missing.map(rowOf)}</QueryState>;
}
