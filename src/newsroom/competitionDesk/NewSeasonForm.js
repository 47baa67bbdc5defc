import {
  newSeasonSchema,
  nextCategoryOf,
  seasonAfter,
} from "../../../functions/domain/competitions/season.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { SwitchField } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { ListRow } from "../../components/ListRow.js";
import { useCall } from "../../hooks/useServer.js";
import { Menu } from "../desk/Menu.js";

export function NewSeasonForm({ competition, ...page }) {
  const form = useSchemaForm(newSeasonSchema, {
    competitionId: competition.id,
    moveSquadsUp: false,
  });
  const call = useCall();
  const nextCategory = nextCategoryOf(competition.category);

  return (
    <FormPage
      subtitle={competition.name}
      form={form}
      saveLabel={`Crea la stagione ${seasonAfter(competition.season)}`}
      onSave={(input) => call("newsroom.startSeason", input)}
      {...page}
    >
      <Menu>
        <ListRow
          icon="shield-outline"
          title="Stesse squadre, stesse regole"
          subtitle="Con le loro rose. Promosse e retrocesse le cambi dopo."
        />
        <ListRow
          icon="calendar-clear-outline"
          title="Si riparte da zero"
          subtitle="Niente partite, penalizzazioni o esclusioni."
        />
        <ListRow
          icon="library-outline"
          title={`La stagione ${competition.season} resta com'è`}
          subtitle="Ogni giocatore continua la sua carriera."
        />
      </Menu>
      {nextCategory && (
        <SwitchField
          name="moveSquadsUp"
          label={`Le rose salgono in ${CATEGORY_LABELS[nextCategory]}`}
          hint="I tuoi giocatori passano subito alla squadra successiva della società, che viene creata se manca. Chi ha ancora l'età resta. Fallo a campionato finito."
        />
      )}
    </FormPage>
  );
}
