import { useMutation } from "@tanstack/react-query";
import { PART_LABELS, PARTS } from "../../../functions/domain/match/coverage.js";
import { ownersIn } from "../../../functions/domain/match/fixture.js";
import { publishesAgreedResults } from "../../../functions/domain/proposals/clubResults.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { useCall } from "../../hooks/useServer.js";
import { capitalize } from "../../utils/dates.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { useStaffNames } from "../desk/useStaff.js";

/** Who works on all of a competition's matches, and whether its clubs' results need the desk. */
export function SeasonCoverage({ competition }) {
  const nameOf = useStaffNames();
  const call = useCall();
  const params = { competitionId: competition.id };
  const owners = ownersIn(competition);
  const publishing = useMutation({
    mutationFn: (publishes) => call("correspondents.setPublishing", { ...params, publishes }),
  });

  return (
    <>
      <Menu label="Chi la segue">
        {PARTS.filter((part) => owners[part] !== competition.ownerId).map((part) => (
          <ListRow
            key={part}
            icon="person-outline"
            title={capitalize(nameOf(owners[part]))}
            subtitle={`${PART_LABELS[part]}, per tutta la stagione`}
          />
        ))}
        <LinkRow
          icon="person-add-outline"
          title="Affida la stagione"
          subtitle="Anche le partite che aggiungerai"
          to="SeasonCoverage"
          params={params}
        />
        <SwitchRow
          label="Pubblica i risultati concordi"
          hint="Se i corrispondenti delle due società inviano lo stesso risultato, esce subito. Vale per le partite ancora tue e non iniziate."
          value={publishesAgreedResults(competition)}
          disabled={publishing.isPending}
          onChange={publishing.mutate}
        />
      </Menu>
      <ErrorNotice error={publishing.error} />
    </>
  );
}
