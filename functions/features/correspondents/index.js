import { invite, join, withdrawInvitation } from "./invitations.js";
import { listOfClub, listOfTeams, remove } from "./members.js";
import { acceptUndisputed, setPublishing } from "./publish.js";
import { sendResult } from "./sendResult.js";

export const correspondents = {
  actions: {
    invite,
    withdrawInvitation,
    join,
    remove,
    listOfClub,
    listOfTeams,
    sendResult,
    acceptUndisputed,
    setPublishing,
  },
};
