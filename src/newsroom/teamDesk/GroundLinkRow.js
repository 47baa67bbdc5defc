import { LinkRow } from "../desk/Menu.js";

export function GroundLinkRow({ ground }) {
  return (
    <LinkRow
      icon="location-outline"
      title={ground.name}
      subtitle={ground.address ?? "Manca l'indirizzo"}
      to="GroundDesk"
      params={{ groundId: ground.id }}
    />
  );
}
