import { serveLink } from "./serveLink.js";

export const links = { endpoints: { links: serveLink } };
