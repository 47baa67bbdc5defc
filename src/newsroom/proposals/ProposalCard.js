import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isFromClub } from "../../../functions/domain/proposals/clubResults.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useNow } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { formatAge } from "../../utils/dates.js";
import { useStaffNames } from "../desk/useStaff.js";
import { correspondentNameOf, OtherClubResults } from "./ClubResults.js";
import { ProposalDecision } from "./ProposalDecision.js";

const STATUS_LOOKS = {
  pending: { label: "In attesa", icon: "time-outline", color: colors.amber },
  accepted: { label: "Accettata", icon: "checkmark", color: colors.green },
  declined: { label: "Rifiutata", icon: "close", color: colors.red },
};

function Answer({ proposal, match }) {
  const nameOf = useStaffNames();
  const now = useNow(MINUTE);
  const decider = proposal.decidedBy ? `da ${nameOf(proposal.decidedBy)}` : "in automatico";
  const sentence = proposal.decidedAt
    ? `${decider}, ${formatAge(proposal.decidedAt, now)}`
    : `Decide ${nameOf(match.ownerId)}.`;
  return (
    <Row wrap>
      <Pill {...STATUS_LOOKS[proposal.status]} />
      <Text variant="meta">{sentence}</Text>
    </Row>
  );
}

function MatchPlaceholder({ query }) {
  if (query.error) return <ErrorNotice error={query.error} />;
  return (
    <Notice>
      {query.isPaused ? "Questa proposta si apre appena c'è segnale." : "Caricamento…"}
    </Notice>
  );
}

/** A proposal to decide, or what became of it. Away from its match's screens it `namesMatch`. */
export function ProposalCard({ proposal, namesMatch }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const query = useMatch(proposal.matchId);
  const match = query.data;
  const [isReconsidered, setIsReconsidered] = useState(false);
  const age = formatAge(proposal.sentAt, useNow(MINUTE));
  if (match === undefined) return <MatchPlaceholder query={query} />;
  if (match === null) return null;

  const { status, senderId } = proposal;
  const mayDecide = [match.ownerId, match.competitionOwnerId].includes(userId);
  const isOpen = mayDecide && (status === "pending" || (status === "declined" && isReconsidered));
  const sender = isFromClub(proposal) ? correspondentNameOf(proposal, match) : nameOf(senderId);
  const origin = senderId === userId ? "La tua proposta" : `Proposta di ${sender}`;

  return (
    <Card style={{ borderTopColor: STATUS_LOOKS[status].color }}>
      <Row>
        <Stack grow gap={space.tiny}>
          <Text variant="cardTitle" role="heading">
            {namesMatch ? matchTitleOf(match) : origin}
          </Text>
          {namesMatch && <Text variant="meta">{`${match.competition.name} · ${age}`}</Text>}
          <Text variant="meta">{namesMatch ? origin : `Arrivata ${age}`}</Text>
        </Stack>
        {namesMatch && (
          <IconButton
            icon="chevron-forward"
            label={`Apri ${matchTitleOf(match)}`}
            onPress={() => navigation.navigate("MatchDesk", { matchId: match.id })}
          />
        )}
      </Row>
      {isOpen && isFromClub(proposal) && <OtherClubResults proposal={proposal} match={match} />}
      {isOpen ? (
        <ProposalDecision proposal={proposal} match={match} />
      ) : (
        <Answer proposal={proposal} match={match} />
      )}
      {mayDecide && status === "declined" && !isOpen && (
        <Button compact variant="plain" label="Riesamina" onPress={() => setIsReconsidered(true)} />
      )}
    </Card>
  );
}
