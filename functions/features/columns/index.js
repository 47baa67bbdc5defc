import { columnActions, remove } from "./columnDrafts.js";
import { findMisfits } from "./findMisfits.js";
import { listMine } from "./listMine.js";
import { suggestPlayers } from "./suggestPlayers.js";

export const columns = {
  actions: { ...columnActions, remove, listMine, suggestPlayers, findMisfits },
};
