import { groundSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { DeskPage } from "../../newsroom/desk/DeskPage.js";
import { subtitleOf } from "../../newsroom/desk/labels.js";
import { GroundDesk } from "../../newsroom/teamDesk/GroundDesk.js";

export default function GroundDeskScreen({ route }) {
  const query = useLiveQuery(groundSource(route.params.groundId));
  const ground = query.data;

  return (
    <DeskPage title="Campo" subtitle={ground && subtitleOf(ground)} query={query}>
      <GroundDesk ground={ground} />
    </DeskPage>
  );
}
