// `npm run dev`: starts the API, Metro for a development build, and the browser preview.
import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { DEMO_COMPANY_API_KEY } from './seed/demoCompany.ts';
import { TEST_LOGINS } from './seed/testLogins.ts';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const POLL_INTERVAL_MS = 200;

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const shutdown = new AbortController();

/** Prefers 192.168.x.x, because VPN and container interfaces use the other private ranges. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

async function requireFreePort(variableName: string, port: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port)), 'listening');
  } catch {
    console.error(
      `Cannot listen on port ${port}. Stop the program that uses it, or set ${variableName}.`,
    );
    process.exit(1);
  }
  await once(server.close(), 'close');
}

/** Runs Node with `args`. When one child process exits, all the others are stopped. */
function startProcess(args: string[], stdio: StdioOptions, env: Record<string, string>): void {
  const child = spawn(process.execPath, args, { stdio, env: { ...process.env, ...env } });
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('exit', (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });
}

function startExpo(args: string[], stdio: StdioOptions, env: Record<string, string>): void {
  // The project uses no Expo service, so the CLI has no reason to contact one.
  startProcess([EXPO_CLI_PATH, 'start', ...args], stdio, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  });
}

/** Returns false when the shutdown starts before `url` responds. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!shutdown.signal.aborted) {
    const response = await fetch(url, { signal: shutdown.signal }).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function printSummary(lanAddress: string, apiUrl: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ identifier, description }) => `  ${identifier.padEnd(24)} ${description}`,
  );
  console.log(`
Harupum is running. Ctrl-C stops it.
  Browser preview          http://localhost:${PREVIEW_PORT}
  Development build        http://${lanAddress}:${METRO_PORT}
  API                      ${apiUrl}
  Demo company's API key   ${DEMO_COMPANY_API_KEY}

Sign in with a test login or any new address. The code is printed here.
${loginLines.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  for (const [variableName, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    await requireFreePort(variableName, port);
  }
  const lanAddress = getLanAddress();
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORT}`;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

  startProcess(['dev/server.ts'], ['ignore', 'inherit', 'inherit'], {
    PORT,
    PUBLIC_URL: process.env.PUBLIC_URL ?? apiUrl,
  });
  if (!(await waitForUrl(`http://localhost:${PORT}/health`))) return;

  startExpo(['--dev-client', '--port', METRO_PORT], 'inherit', { EXPO_PUBLIC_API_URL: apiUrl });
  startExpo(['dev/preview', '--port', PREVIEW_PORT], ['ignore', 'ignore', 'inherit'], {
    EXPO_PUBLIC_API_URL: `http://localhost:${PORT}`,
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  for (const port of [METRO_PORT, PREVIEW_PORT]) {
    if (!(await waitForUrl(`http://localhost:${port}/status`))) return;
  }
  printSummary(lanAddress, apiUrl);
}

await startDevelopment();
