import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(import.meta.resolve('@harupum/server/main'));

const DEFAULT_VARIABLES = { HOST: '127.0.0.1', PORT: '0', MAIL_FROM: 'no-reply@harupum.test' };

/** Runs the production entry point in a child process, with `variables` as its environment. */
export function spawnServer(variables) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...DEFAULT_VARIABLES, ...variables },
  });
  const logLines = createInterface(child.stdout);
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  function waitForLog(pattern) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => pattern.test(line) && resolve(line.match(pattern)[0]));
      errorOutput.then((output) => reject(new Error(`The server exited: ${output}`)), reject);
    });
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  return { child, errorOutput, exitCode, waitForLog, stop };
}

/** Like `spawnServer`, but resolves once the server listens. */
export async function startServer(variables) {
  const server = spawnServer(variables);
  return { ...server, url: await server.waitForLog(/http:\/\/127\.0\.0\.1:\d+/) };
}
