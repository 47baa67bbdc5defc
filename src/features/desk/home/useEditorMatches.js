import { useAccount } from "../../../hooks/useAccount.js";
import { usePagedQuery } from "../../../hooks/useFirestore.js";
import { today } from "../../../utils/dates.js";
import { editorMatchesSource } from "../queries.js";

export function useEditorMatches(list, team) {
  const { userId } = useAccount();
  const source = editorMatchesSource(userId, { list, day: today(), teamId: team?.id });
  // Firestore filters on one array only, so a team's matches are narrowed to the editor's here.
  const select = ({ pages }) => pages.flat().filter((match) => match.editorIds.includes(userId));
  return usePagedQuery(source, { select });
}
