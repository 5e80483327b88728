/** `npm run dev`: starts the server stack, the browser preview and Metro. */
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

import { engines } from "../package.json";

const POETRY = "poetry -C apps/server";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireNodeVersion(): void {
  const minVersion = engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(minVersion, "en", { numeric: true }) < 0) {
    exitWithMessage(`Node ${process.versions.node} is too old. Install ${minVersion} or later.`);
  }
}

/** Exits if `command` fails. `failureMessage` defaults to the command's error output. */
function requireCommand(command: string, failureMessage?: string): void {
  const { signal, status, stderr } = spawnSync(command, { encoding: "utf8", shell: true });
  if (signal === "SIGINT") {
    process.exit(1);
  }
  if (status !== 0) {
    exitWithMessage(failureMessage ?? stderr.trim());
  }
}

const { values: options } = parseArgs({
  options: { empty: { type: "boolean" }, "no-metro": { type: "boolean" } },
});
const hasMetro = !options["no-metro"];

// Checked before anything starts, so that a missing prerequisite is the only output.
requireNodeVersion();
requireCommand("poetry --version", "Poetry is not installed: see https://python-poetry.org/docs/");
requireCommand(
  `${POETRY} run python -c "import aiosmtpd, mouy"`,
  `The server's packages are not installed. With Python 3.11 or later, run: ${POETRY} install`,
);
requireCommand(`${POETRY} run python -m dev.prerequisites ${hasMetro ? "--metro" : ""}`);

const commands = [
  { name: "server", command: `${POETRY} run python -m dev ${options.empty ? "--empty" : ""}` },
  { name: "preview", command: "npm run --silent preview --workspace apps/mobile" },
];
if (hasMetro) {
  commands.push({ name: "metro", command: "npm run --silent start --workspace apps/mobile" });
}

concurrently(commands, { killOthersOn: ["failure", "success"], prefix: "name" }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
