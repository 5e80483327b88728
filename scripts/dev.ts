/** `npm run dev`: starts the server stack, the browser preview and Metro. */
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

const POETRY = "poetry -C apps/server";

function requireCommand(command: string, failureMessage: string): void {
  if (spawnSync(command, { shell: true, stdio: "ignore" }).status !== 0) {
    console.error(failureMessage);
    process.exit(1);
  }
}

const { values: options } = parseArgs({
  options: { empty: { type: "boolean" }, "no-metro": { type: "boolean" } },
});

requireCommand("poetry --version", "Poetry is not installed: see https://python-poetry.org/docs/");
requireCommand(
  `${POETRY} run python -c "import aiosmtpd, mouy"`,
  `The server's packages are not installed. Run: ${POETRY} install`,
);

const commands = [
  { name: "server", command: `${POETRY} run python -m dev ${options.empty ? "--empty" : ""}` },
  { name: "preview", command: "npm run --silent preview --workspace apps/mobile" },
];
if (!options["no-metro"]) {
  commands.push({ name: "metro", command: "npm run --silent start --workspace apps/mobile" });
}

concurrently(commands, { killOthersOn: ["failure", "success"], prefix: "name" }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
