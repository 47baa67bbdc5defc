import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "../../functions/createFunctions.js";
import { standInsUrlOf, suiteOfProject } from "../emulators/suites.js";
import { createServerStandIns } from "../standIns/serverStandIns.js";

const standInsUrl = standInsUrlOf(suiteOfProject(process.env.GCLOUD_PROJECT));

export const tribunetta = createFunctions({
  app: initializeApp(),
  createServices: () => createServerStandIns(standInsUrl),
});
