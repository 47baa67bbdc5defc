import storeConfig from "../app.config.js";

export default { ...storeConfig, platforms: ["ios", "android", "web"] };
