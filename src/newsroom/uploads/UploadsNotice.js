import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { colors } from "../../theme/tokens.js";
import { failuresLabelOf, hasFailed, isOnSale, progressLabelOf } from "./uploadStatus.js";
import { useUploads } from "./useUploads.js";

const MAX_SHOWN = 2;
const SENDING = { icon: "cloud-upload-outline", color: colors.cyan, labelOf: progressLabelOf };
const FAILED = { icon: "alert-circle-outline", color: colors.red, labelOf: failuresLabelOf };

function MatchUploads({ uploads }) {
  const navigation = useNavigation();
  const [{ targetId: matchId, matchTitle }] = uploads;
  const { icon, color, labelOf } = uploads.some(hasFailed) ? FAILED : SENDING;
  return (
    <ListRow
      leading={<Icon name={icon} color={color} size={22} />}
      title={matchTitle}
      subtitle={`Foto e video · ${labelOf(uploads)}`}
      onPress={() => navigation.navigate("MediaUpload", { matchId })}
    />
  );
}

/** Lists the first matches with files that are not on sale yet, starting with those that failed. */
export function UploadsNotice() {
  const { uploads } = useUploads();
  const open = [...uploads.filter(hasFailed), ...uploads.filter((upload) => !isOnSale(upload))];
  const matchIds = [...new Set(open.map(({ targetId }) => targetId))].slice(0, MAX_SHOWN);

  if (matchIds.length === 0) return null;
  return (
    <Card list>
      {matchIds.map((id) => (
        <MatchUploads key={id} uploads={uploads.filter(({ targetId }) => targetId === id)} />
      ))}
    </Card>
  );
}
