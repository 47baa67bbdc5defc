import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Avatar } from "../../components/Avatar.js";
import { ListRow } from "../../components/ListRow.js";
import { Crest } from "../teams/Crest.js";
import { categoryAndSeasonOf, groundDetailsOf, teamTitleOfPlayer } from "./labels.js";

const PICTURE_SIZE = 36;

export function CompetitionRow({ entity, ...row }) {
  const subtitle = categoryAndSeasonOf(entity);
  return <ListRow icon="trophy-outline" title={entity.name} subtitle={subtitle} {...row} />;
}

export function GroundRow({ entity, ...row }) {
  const subtitle = groundDetailsOf(entity);
  return <ListRow icon="location-outline" title={entity.name} subtitle={subtitle} {...row} />;
}

export function ClubRow({ entity, ...row }) {
  const crest = <Crest team={entity} size={PICTURE_SIZE} />;
  return <ListRow leading={crest} title={entity.name} subtitle={entity.town} {...row} />;
}

export function TeamRow({ entity, ...row }) {
  return (
    <ListRow
      leading={<Crest team={entity} size={PICTURE_SIZE} />}
      title={entity.name}
      subtitle={CATEGORY_LABELS[entity.category]}
      {...row}
    />
  );
}

export function PlayerRow({ entity, ...row }) {
  return (
    <ListRow
      leading={<Avatar name={entity.name} photoUrl={entity.photoUrl} size={PICTURE_SIZE} />}
      title={entity.name}
      subtitle={teamTitleOfPlayer(entity)}
      {...row}
    />
  );
}

export function ColleagueRow({ entity, ...row }) {
  return (
    <ListRow
      leading={<Avatar name={entity.displayName} size={PICTURE_SIZE} />}
      title={entity.displayName}
      subtitle={entity.email}
      {...row}
    />
  );
}
