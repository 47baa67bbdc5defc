import path from "node:path";
import { sharedConfig } from "../app.config.js";

export default function devConfig({ projectRoot }) {
  return {
    ...sharedConfig(path.join(projectRoot, "../assets")),
    platforms: ["ios", "android", "web"],
  };
}
