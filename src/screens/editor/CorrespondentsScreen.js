import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { useServerQuery } from "../../hooks/useServer.js";
import {
  ClubCorrespondents,
  InviteButton,
} from "../../newsroom/correspondents/ClubCorrespondents.js";

export default function CorrespondentsScreen({ route }) {
  const { club } = route.params;
  const query = useServerQuery("correspondents.listOfClub", { clubId: club.id });

  return (
    <ScrollPage
      title="Corrispondenti"
      subtitle={club.name}
      query={query}
      footer={<InviteButton club={club} />}
    >
      <QueryState query={query}>
        {(lists) => <ClubCorrespondents club={club} {...lists} />}
      </QueryState>
    </ScrollPage>
  );
}
