import { useState } from "react";
import { consumableOf } from "../../../functions/domain/media.js";
import { PHOTO_PACKS } from "../../../functions/domain/products.js";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { useToast } from "../../components/Toast.js";
import { useStorePrices } from "../billing/useStorePrices.js";
import { ChosenPhotos } from "./ChosenPhotos.js";
import { productLabelOf } from "./labels.js";
import { PayButton } from "./PayButton.js";
import { PhotoGrid } from "./PhotoGrid.js";
import { countLeftToBuy, useMatchPhotos, useOwnedMedia } from "./useMatchMedia.js";

function PackSegments({ pack, countLeft, onChange }) {
  const { data: prices } = useStorePrices();
  const packs = PHOTO_PACKS.filter((option) => option === pack || option.count <= countLeft);
  const options = packs.map((option) => ({
    value: option.id,
    label: [productLabelOf(option), prices?.[option.id]].filter(Boolean).join(" · "),
  }));
  return (
    <Segments options={options} value={pack.id} onChange={(id) => onChange(consumableOf(id))} />
  );
}

export function PhotoCheckout({ matchId, firstPack, firstPhotos = [], buying }) {
  const toast = useToast();
  const photos = useMatchPhotos(matchId);
  const owned = useOwnedMedia(matchId);
  const [pack, setPack] = useState(firstPack);
  const [picked, setPicked] = useState(firstPhotos);
  const chosen = picked.filter((photo) => !owned.ids.has(photo.id)).slice(0, pack.count);
  const chosenIds = chosen.map((photo) => photo.id);

  function toggle(photo) {
    if (buying.isPending) return;
    if (chosenIds.includes(photo.id)) setPicked(chosen.filter(({ id }) => id !== photo.id));
    else if (chosen.length < pack.count) setPicked([...chosen, photo]);
    else if (pack.count === 1) setPicked([photo]);
    else toast(`Hai già scelto ${pack.count} foto: togline una per cambiarla.`, "info");
  }

  return (
    <Page
      title="Scegli le foto"
      subtitle="Alta risoluzione, senza filigrana"
      query={photos}
      toolbar={
        <PackSegments pack={pack} countLeft={countLeftToBuy(photos, owned)} onChange={setPack} />
      }
      footer={
        <>
          <ChosenPhotos photos={chosen} count={pack.count} onRemove={toggle} />
          <PayButton product={pack} items={chosen} buying={buying} />
        </>
      }
    >
      <PhotoGrid
        query={photos}
        ownedIds={owned.ids}
        chosenIds={chosenIds}
        onPress={toggle}
        empty={{ icon: "images-outline", title: "Queste foto non sono più in vendita" }}
      />
    </Page>
  );
}
