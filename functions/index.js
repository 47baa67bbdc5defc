import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "./createFunctions.js";
import { createServices } from "./services/createServices.js";
import { SECRET_NAMES } from "./settings.js";

const app = initializeApp();

export const tribunetta = createFunctions({
  app,
  createServices: () => createServices(app, process.env),
  secrets: SECRET_NAMES,
});
