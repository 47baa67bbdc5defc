import { accounts } from "./accounts/index.js";
import { alerts } from "./alerts/index.js";
import { billing } from "./billing/index.js";
import { columns } from "./columns/index.js";
import { correspondents } from "./correspondents/index.js";
import { imports } from "./imports/index.js";
import { inbox } from "./inbox/index.js";
import { links } from "./links/index.js";
import { matches } from "./matches/index.js";
import { media } from "./media/index.js";
import { newsroom } from "./newsroom/index.js";
import { proposals } from "./proposals/index.js";
import { reports } from "./reports/index.js";
import { stats } from "./stats/index.js";

export const features = {
  accounts,
  alerts,
  billing,
  columns,
  correspondents,
  imports,
  inbox,
  links,
  matches,
  media,
  newsroom,
  proposals,
  reports,
  stats,
};
