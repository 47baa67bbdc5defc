import { deployedNameOf, REGION } from "../../functions/domain/region.js";

export const LOOPBACK = "127.0.0.1";

function suiteAt(projectId, firstPort) {
  const names = [
    "auth",
    "firestore",
    "functions",
    "standIns",
    "expo",
    "hub",
    "logging",
    "websocket",
    "eventarc",
    "tasks",
  ];
  const ports = Object.fromEntries(names.map((name, index) => [name, firstPort + index]));
  return { projectId, ports };
}

// Tests have ports of their own, so they can run while `npm run dev` is up.
export const DEV_SUITE = suiteAt("demo-tribunetta", 9410);
export const TEST_SUITE = suiteAt("demo-tribunetta-test", 9420);

export function suiteOfProject(projectId) {
  return projectId === TEST_SUITE.projectId ? TEST_SUITE : DEV_SUITE;
}

export function standInsUrlOf(suite, host = LOOPBACK) {
  return `http://${host}:${suite.ports.standIns}`;
}

export function functionUrlOf(suite, functionName) {
  const path = `${suite.projectId}/${REGION}/${deployedNameOf(functionName)}`;
  return `http://${LOOPBACK}:${suite.ports.functions}/${path}`;
}
