import { useWatch } from "react-hook-form";
import { Notice } from "../../components/Notice.js";
import { scheduleSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { fixtureWarningsOf } from "./fixtureWarnings.js";

/** Inside the match form, what to check before saving. Usually nothing. */
export function FixtureNotice({ competition, matchId }) {
  const fixture = useWatch();
  const { data: schedule } = useFirestoreQuery(scheduleSource(competition.id));
  const warnings = fixtureWarningsOf(fixture, { competition, schedule, matchId });
  if (warnings.length === 0) return null;
  return <Notice tone="warning">{warnings.join("\n")}</Notice>;
}
