import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Segments } from "../../components/Segments.js";
import { GroundRow } from "../../football/pickers/EntityRows.js";
import { teamTitleOf, titleInClubOf } from "../../football/pickers/labels.js";
import { FollowButton } from "../follows/FollowButton.js";
import { useFollowClub } from "../follows/useFollowActions.js";
import { findFollow, useFollows } from "../follows/useFollows.js";
import { ClubWeekend } from "./ClubWeekend.js";

const TABS = optionsOf({ weekend: "Weekend", teams: "Squadre" });

function FollowAllButton({ club, teams }) {
  const { data: follows } = useFollows();
  const followClub = useFollowClub();
  if (teams.every((team) => findFollow(follows, "team", team))) {
    return <Notice icon="star">Segui già tutte le squadre della società.</Notice>;
  }
  return (
    <Button
      icon="star-outline"
      label={teams.length === 1 ? "Segui la squadra" : "Segui tutte le squadre"}
      busy={followClub.isPending}
      onPress={() => followClub.mutate(club)}
    />
  );
}

function Teams({ club, teams }) {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={titleInClubOf(team)}
            subtitle={team.groundId && team.ground.name}
            trailing={
              <FollowButton targetType="team" target={{ ...team, name: teamTitleOf(team) }} />
            }
            onPress={() => navigation.push("Team", { teamId: team.id })}
          />
        ))}
      </ListCard>
      <ListCard>{club.ground && <GroundRow entity={club.ground} />}</ListCard>
    </>
  );
}

export function ClubTabs({ club, teams }) {
  const [tab, setTab] = useState("weekend");
  if (teams.length === 0) {
    return (
      <EmptyState
        icon="shield-outline"
        title="Nessuna squadra in attività"
        sentence="Le stagioni passate restano nelle classifiche."
      />
    );
  }
  return (
    <>
      <FollowAllButton club={club} teams={teams} />
      <Segments options={TABS} value={tab} onChange={setTab} />
      {tab === "weekend" ? <ClubWeekend teams={teams} /> : <Teams club={club} teams={teams} />}
    </>
  );
}
