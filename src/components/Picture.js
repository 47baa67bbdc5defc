import { Image } from "expo-image";

/** A picture that is downloaded once and then kept. It takes expo-image's other props. */
export function Picture({ uri, ...props }) {
  // A file of the phone's own must leave no copy behind when it is deleted.
  const cachePolicy = uri.startsWith("file:") ? "memory" : "memory-disk";
  return <Image source={{ uri }} recyclingKey={uri} cachePolicy={cachePolicy} {...props} />;
}
