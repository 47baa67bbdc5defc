import { useMutation } from "@tanstack/react-query";
import { Avatar } from "../../components/Avatar.js";
import { Button, IconButton } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { newId } from "../../lib/newId.js";
import { colors } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";
import { InvitationCard } from "./InvitationCard.js";

const NOBODY = {
  icon: "megaphone-outline",
  title: "Nessun corrispondente",
  sentence:
    "Invita un dirigente: ti invierà dall'app i risultati delle sue squadre, e tu li accetti con un tocco.",
};

function CorrespondentRow({ club, person }) {
  const call = useCall();
  const { dialogs } = useServices();
  const removal = useMutation({
    mutationFn: () => call("correspondents.remove", { clubId: club.id, userId: person.id }),
  });

  async function remove() {
    const isSure = await dialogs.confirm({
      title: `Togliere ${person.displayName}?`,
      message: `Non potrà più inviare i risultati di ${club.name}. Ciò che ha già inviato resta.`,
      confirmLabel: "Togli",
      destructive: true,
    });
    if (isSure) removal.mutate();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={person.displayName} size={36} />}
        title={person.displayName}
        subtitle={person.email}
        trailing={
          <IconButton
            icon="person-remove-outline"
            color={colors.red}
            label={`Togli ${person.displayName}`}
            disabled={removal.isPending}
            onPress={remove}
          />
        }
      />
      <ErrorNotice error={removal.error} />
    </>
  );
}

export function InviteButton({ club }) {
  const call = useCall();
  const inviting = useMutation({
    mutationFn: () => call("correspondents.invite", { id: newId(), clubId: club.id }),
  });
  return (
    <>
      <ErrorNotice error={inviting.error} />
      <Button
        icon="key-outline"
        label="Crea un codice d'invito"
        busy={inviting.isPending}
        onPress={() => inviting.mutate()}
      />
    </>
  );
}

export function ClubCorrespondents({ club, correspondents, invitations }) {
  if (correspondents.length + invitations.length === 0) return <EmptyState {...NOBODY} />;
  return (
    <>
      {invitations.length > 0 && <SectionLabel>Inviti aperti</SectionLabel>}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} club={club} invitation={invitation} />
      ))}
      <Menu label="Chi invia i risultati">
        {correspondents.map((person) => (
          <CorrespondentRow key={person.id} club={club} person={person} />
        ))}
      </Menu>
    </>
  );
}
