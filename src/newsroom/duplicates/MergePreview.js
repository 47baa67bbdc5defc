import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";
import { AskForHandOver } from "./AskForHandOver.js";
import { effectsOf } from "./mergeEffects.js";
import { DuplicateRow } from "./DuplicateRow.js";

function Outcome({ kind, preview }) {
  const { userId } = useAccount();
  const { kept, gone, obstacle, effects } = preview;

  if (obstacle) return <Notice tone="warning">{obstacle}</Notice>;
  if (!effects) {
    return (
      <>
        <Notice icon="lock-closed-outline">
          Per unire due schede devono essere tue tutte e due.
        </Notice>
        <AskForHandOver kind={kind} entity={kept.ownerId === userId ? gone : kept} />
      </>
    );
  }
  return (
    <Menu label="Che cosa succede">
      {effectsOf(kind, preview).map(({ icon, isWarning, ...texts }) => (
        <ListRow
          key={icon}
          leading={<Icon name={icon} color={isWarning ? colors.amber : colors.cyan} size={22} />}
          {...texts}
        />
      ))}
    </Menu>
  );
}

export function MergePreview({ kind, preview, onSwap }) {
  return (
    <>
      <Menu label="Resta">
        <DuplicateRow kind={kind} entity={preview.kept} />
      </Menu>
      <Menu label="Sparisce">
        <DuplicateRow kind={kind} entity={preview.gone} />
      </Menu>
      <Button variant="plain" compact icon="swap-vertical" label="Tieni l'altra" onPress={onSwap} />
      <Outcome kind={kind} preview={preview} />
    </>
  );
}
