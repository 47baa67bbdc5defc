import { ADDRESS_LIFETIMES } from "../../../functions/domain/shop/media.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { Thumbnail } from "./Thumbnail.js";

/** For a photo that may be off sale, and then has only a private thumbnail. */
export function PhotoThumbnail({ photo, size }) {
  const { data: signed } = useServerQuery(
    "media.getThumbnail",
    { mediaId: photo.id },
    { enabled: photo.thumbnailUrl === null, staleTime: ADDRESS_LIFETIMES.photo - MINUTE },
  );
  return <Thumbnail url={photo.thumbnailUrl ?? signed?.url} size={size} />;
}
