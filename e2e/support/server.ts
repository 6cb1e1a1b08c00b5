// Runs the development API and worker on their own database and port.
import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import getPort from "get-port";

const PYTHON = path.resolve("scripts/run-python");
const WEDNESDAY_NOON_IN_TIRANE = Date.parse("2027-03-10T11:00:00Z");
const EMPTY_DATABASE_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1]) as connection:
    connection.execute("DELETE FROM users; DELETE FROM one_time_codes; DELETE FROM rate_limit_counters")
`;

export async function startServer() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql:///");
  databaseUrl.pathname = `/pjata_e2e_${randomUUID().slice(0, 8)}`;
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const clockOffsetMs = WEDNESDAY_NOON_IN_TIRANE - Date.now();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    FORCE_STAND_INS: "true",
    API_HOST: "127.0.0.1",
    API_PORT: String(port),
    CLOCK_OFFSET_SECONDS: String(clockOffsetMs / 1000),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "pjata-media-")),
    ADMIN_EMAILS: "admin@example.com",
  };
  const runPython = (...args) => promisify(execFile)(PYTHON, args, { env });
  const runModule = (...args) => runPython("-m", ...args);

  await runModule("dev.database", "prepare");
  const processes = ["dev.api", "dev.worker"].map((name) =>
    spawn(PYTHON, ["-m", name], { env, stdio: ["ignore", "ignore", "inherit"] }),
  );
  const exits = processes.map((child) => once(child, "exit"));

  async function stopServer() {
    for (const child of processes) child.kill("SIGKILL");
    await Promise.all(exits);
    await runModule("dev.database", "drop");
    await rm(env.MEDIA_DIRECTORY, { recursive: true });
  }

  try {
    await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
      intervals: [200],
      timeout: 60_000,
    });
  } catch (error) {
    await stopServer();
    throw error;
  }

  return {
    url,
    getTime: () => new Date(Date.now() + clockOffsetMs),
    emptyDatabase: () => runPython("-c", EMPTY_DATABASE_SCRIPT, databaseUrl.href),
    loadSampleData: () => runModule("dev.seed"),
    stop: stopServer,
  };
}
