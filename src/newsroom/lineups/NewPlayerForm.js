import { useMutation } from "@tanstack/react-query";
import { FormProvider, useWatch } from "react-hook-form";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import {
  playerSchema,
  requirePossibleBirthYear,
} from "../../../functions/domain/players/player.js";
import { Button } from "../../components/Button.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { submitForm, useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { FoundPlayers } from "./FoundPlayers.js";
import { playersNamedLike } from "./similarNames.js";
import { useOtherPlayers } from "./useOtherPlayers.js";

const MAX_SIMILAR = 4;
// The button and the foot of the sheet lie between the fields and the keyboard.
const BUTTON_ROOM = 130;

export function NewPlayerForm({ teamId, typedName, known, addPlayer, onPick }) {
  const form = useSchemaForm(playerSchema, {
    teamId,
    lastName: typedName,
    firstName: "",
    birthYear: null,
  });

  function add(fields) {
    requirePossibleBirthYear(fields, Date.now());
    return onPick(addPlayer(fields));
  }

  const adding = useMutation({ mutationFn: () => submitForm(form, add) });
  const lastName = useWatch({ control: form.control, name: "lastName" });
  const { others } = useOtherPlayers(lastName, known);
  const similar = [...playersNamedLike(lastName, known), ...others].slice(0, MAX_SIMILAR);

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView bottomOffset={BUTTON_ROOM} keyboardShouldPersistTaps="handled">
        <Stack>
          <TextField name="lastName" label="Cognome" autoCapitalize="words" autoCorrect={false} />
          <FoundPlayers title="È uno di questi?" players={similar} onPick={onPick} />
          <TextField
            name="firstName"
            label="Nome"
            placeholder="Se lo sai"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <NumberField
            name="birthYear"
            label="Anno di nascita"
            placeholder="Se lo sai"
            maxLength={4}
          />
        </Stack>
      </KeyboardAwareScrollView>
      <ErrorNotice error={adding.error} />
      <Button
        label={similar.length > 0 ? "È un altro: aggiungi alla rosa" : "Aggiungi alla rosa"}
        busy={adding.isPending}
        onPress={() => adding.mutate()}
      />
    </FormProvider>
  );
}
