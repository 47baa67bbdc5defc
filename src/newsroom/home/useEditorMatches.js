import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { editorMatchesSource } from "../desk/queries.js";
import { isSettled } from "./agenda.js";

export function useEditorMatches(list, { day, teamId, enabled }) {
  const { userId } = useAccount();
  // Firestore filters on one array only, so a team's matches are narrowed to the editor's here.
  const isOwn = (match) => match.editorIds.includes(userId);
  const belongs = (match) => list !== "withoutResult" || !isSettled(match);
  const select = ({ pages }) => pages.flat().filter(isOwn).filter(belongs);
  return usePagedQuery(editorMatchesSource(userId, { list, day, teamId }), { select, enabled });
}
