import { expect, type Page, type Request } from '@playwright/test';

const IDLE_DURATION_MS = 400;
const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/** Prints a page's errors and tracks its requests. */
export class PageMonitor {
  hasSentWrite = false;
  private readonly pendingRequests = new Set<Request>();
  private lastActivityMs = 0;

  constructor(page: Page) {
    page.on('pageerror', (error) => console.error(`Page error: ${error.stack}`));
    page.on('console', (message) => {
      // Scenes cause failed requests on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        console.error(`Console error: ${message.text()} (${message.location().url.split('?')[0]})`);
      }
    });
    page.on('request', (request) => {
      this.pendingRequests.add(request);
      this.hasSentWrite ||= !READ_METHODS.includes(request.method());
    });
    page.on('requestfinished', (request) => this.removeRequest(request));
    page.on('requestfailed', (request) => this.removeRequest(request));
  }

  /** Waits for a period without requests that is long enough for a transition to end. */
  async waitUntilIdle(): Promise<void> {
    this.lastActivityMs = Date.now();
    await expect(() => {
      expect([...this.pendingRequests].map((request) => request.url())).toEqual([]);
      expect(Date.now() - this.lastActivityMs).toBeGreaterThan(IDLE_DURATION_MS);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  private removeRequest(request: Request): void {
    this.pendingRequests.delete(request);
    this.lastActivityMs = Date.now();
  }
}
