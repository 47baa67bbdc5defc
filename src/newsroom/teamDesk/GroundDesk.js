import { GroundRow } from "../../football/pickers/EntityRows.js";
import { useAccount } from "../../hooks/useAccount.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { OwnerNotice } from "../desk/OwnerNotice.js";

export function GroundDesk({ ground }) {
  const isOwner = ground.ownerId === useAccount().userId;
  return (
    <>
      {!isOwner && <OwnerNotice ownerId={ground.ownerId} />}
      <Menu>
        <GroundRow entity={ground} />
        {isOwner && (
          <LinkRow
            icon="create-outline"
            title="Modifica"
            subtitle="Nome, indirizzo e fondo"
            to="GroundForm"
            params={{ groundId: ground.id }}
          />
        )}
      </Menu>
      {isOwner && <LifecycleMenu kind="ground" entity={ground} />}
    </>
  );
}
