import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { registerCleanUp } from './cleanUp';
import { FakeTimeSource } from './fakes/FakeTimeSource';
import { createHttpClient, type TestBackend } from './testBackend';

/** The real server on a temporary database. It is a child process because it needs native ESM. */
export class RealServer implements TestBackend {
  readonly timeSource = new FakeTimeSource();

  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcess,
    private readonly exited: Promise<unknown>,
  ) {}

  /** The server follows the system clock until `setTime`. */
  static async start({ hasDemoData = false } = {}): Promise<RealServer> {
    const serverProcess = spawn(
      process.execPath,
      ['test/server/main.ts', ...(hasDemoData ? ['--seed'] : [])],
      { env: process.env, stdio: ['pipe', 'pipe', 'inherit'] },
    );
    const exited = once(serverProcess, 'exit');
    const [url] = await Promise.race([
      once(createInterface(serverProcess.stdout), 'line'),
      exited.then(([exitCode]) =>
        Promise.reject(new Error(`test/server/main.ts exited with code ${exitCode}`)),
      ),
    ]);
    return new RealServer(url, serverProcess, exited);
  }

  /** Starts a server whose clock stands at the default time of `FakeTimeSource`. */
  static async startWithFakeTime(): Promise<RealServer> {
    const server = await RealServer.start();
    await server.setTime(server.timeSource.now().toISOString());
    return server;
  }

  async setTime(timestamp: string): Promise<void> {
    this.timeSource.set(timestamp);
    await createHttpClient(this).put('/dev/time', { now: this.timeSource.now().toISOString() });
  }

  async readSignInCode(identifier: string): Promise<string> {
    const { body } = await createHttpClient(this).get(
      `/dev/last-code?identifier=${encodeURIComponent(identifier)}`,
    );
    return body.code;
  }

  async close(): Promise<void> {
    this.serverProcess.kill();
    await this.exited;
  }
}

/** Starts an empty server with fake time. It closes after the current Jest test. */
export async function startRealServer(): Promise<RealServer> {
  const server = await RealServer.startWithFakeTime();
  registerCleanUp(() => server.close());
  return server;
}
