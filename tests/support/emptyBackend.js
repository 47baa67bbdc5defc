import express from "express";
import { once } from "node:events";
import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { deployedNameOf, REGION } from "../../functions/domain/region.js";
import { features } from "../../functions/features/index.js";
import { cloudFunctionsOf } from "../../functions/lib/cloudFunctions.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { backend, backendOf } from "./backend.js";
import { loadRules } from "./database.js";
import { randomId } from "./league.js";

function handlerOf(callable, context) {
  return async ({ headers, body }, response) => {
    const idToken = headers.authorization?.replace("Bearer ", "");
    const token = idToken && (await context.auth.verifyIdToken(idToken));
    const request = { auth: token && { uid: token.uid, token }, data: body.data };
    const reply = await callable.run(request).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    await finishCopies(context);
    response.json(reply);
  };
}

/**
 * A `backend` on an empty project of its own, to `close` afterwards. Give its `suite` to `aPhone`.
 * The Functions emulator serves only the shared project, so this process serves the callables. No
 * trigger fires: copies are refreshed before a call is answered.
 */
export async function anEmptyBackend() {
  const app = express().use(express.json());
  const server = app.listen(0, LOOPBACK);
  await once(server, "listening");

  const projectId = `demo-${randomId()}`;
  const suite = { projectId, ports: { ...TEST_SUITE.ports, functions: server.address().port } };
  // The Auth emulator signs every phone in to the shared project.
  const context = { ...adminContextOf(suite), auth: backend.context.auth };
  for (const [name, feature] of Object.entries(features)) {
    const callable = cloudFunctionsOf(name, feature, context)[name];
    const path = `/${projectId}/${REGION}/${deployedNameOf(name)}`;
    if (feature.actions) app.post(path, handlerOf(callable, context));
  }
  await loadRules(projectId);
  return { ...backendOf(suite, context), close: () => server.close().closeAllConnections() };
}
