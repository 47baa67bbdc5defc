import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { groundSource } from "../../football/teams/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { DELETED, subtitleOf } from "../../newsroom/desk/labels.js";
import { GroundDesk } from "../../newsroom/teamDesk/GroundDesk.js";

export default function GroundDeskScreen({ route }) {
  const query = useLiveQuery(groundSource(route.params.groundId));
  return (
    <ScrollPage title="Campo" subtitle={query.data && subtitleOf(query.data)} query={query}>
      <CopiesProgress />
      <QueryState query={query} missing={DELETED}>
        {(ground) => <GroundDesk ground={ground} />}
      </QueryState>
    </ScrollPage>
  );
}
