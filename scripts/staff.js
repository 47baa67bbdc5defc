import { formatProblemOf, readDataFormat } from "../functions/lib/dataFormat.js";
import { connectToProject } from "./connectToProject.js";
import { OperatorMistake, STAFF_COMMANDS } from "./staffCommands.js";

const [projectId, name, ...values] = process.argv.slice(2);
const command = Object.hasOwn(STAFF_COMMANDS, name) ? STAFF_COMMANDS[name] : null;

if (command?.parameters.length !== values.length) {
  console.error("Usage:");
  for (const [commandName, { parameters }] of Object.entries(STAFF_COMMANDS)) {
    console.error("  node scripts/staff.js PROJECT_ID", commandName, ...parameters);
  }
  process.exit(2);
}

try {
  const context = connectToProject(projectId);
  const problem = formatProblemOf(await readDataFormat(context.db));
  if (problem) throw new OperatorMistake(problem);
  console.log(await command.run(context, ...values));
} catch (error) {
  if (!(error instanceof OperatorMistake)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
