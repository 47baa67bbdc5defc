import { Refusal } from "../../domain/refusal.js";

/** Whether some work was done, or refused. */
export async function succeeds(work) {
  try {
    await work;
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return false;
  }
}
