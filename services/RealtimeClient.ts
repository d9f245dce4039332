import { type ClientMessage, CLOSE_CODES, parseMessage } from '@harupum/domain/realtime';
import { z } from 'zod';

import { calculateRetryDelayMs } from '@/utils/backoff';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MAX_REFETCH_DELAY_MS = 5000;

// Accepts any type, so that an event added by a newer server still causes a refetch.
const serverMessageSchema = z.object({ type: z.string() });

interface RealtimeClientOptions {
  url: string;
  token: string;
  /** Called after an event, and whenever events may have been missed. */
  onRefetchNeeded: () => void;
}

/** Keeps a WebSocket to the server open between `connect` and `disconnect`. */
export class RealtimeClient {
  private readonly options: RealtimeClientOptions;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** The next step of the connection: a reconnect, a ping or a response timeout. */
  private stepTimeout: ReturnType<typeof setTimeout> | undefined;
  private refetchTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(options: RealtimeClientOptions) {
    this.options = options;
  }

  /** Does nothing while a socket is open, and skips the remaining delay of a reconnect. */
  connect(): void {
    if (this.socket) return;
    const { url, token } = this.options;
    this.socket = new WebSocket(url);
    this.socket.onopen = () => this.sendMessage({ type: 'authenticate', token });
    this.socket.onmessage = ({ data }) => this.handleMessage(String(data));
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.scheduleStep(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.stepTimeout);
    clearTimeout(this.refetchTimeout);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** A dead socket may never report `close`, so each message has a response timeout. */
  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
    this.scheduleStep(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  private handleMessage(text: string): void {
    const message = parseMessage(serverMessageSchema, text);
    if (!message) return;
    this.failureCount = 0;
    this.scheduleStep(() => this.sendMessage({ type: 'ping' }), PING_INTERVAL_MS);

    if (message.type === 'refetch') this.scheduleRefetch();
    else if (message.type !== 'pong') this.options.onRefetchNeeded();
  }

  private handleClose(code: number | undefined): void {
    this.reconnect();
    // The token may have been signed out. The refetch then gets 401, which ends the session.
    if (code === CLOSE_CODES.policyViolation) this.options.onRefetchNeeded();
  }

  /** Every phone receives `refetch` at the same moment, so each adds a random delay. */
  private scheduleRefetch(): void {
    clearTimeout(this.refetchTimeout);
    this.refetchTimeout = setTimeout(
      this.options.onRefetchNeeded,
      Math.random() * MAX_REFETCH_DELAY_MS,
    );
  }

  private reconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.scheduleStep(() => this.connect(), calculateRetryDelayMs(this.failureCount));
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.stepTimeout);
    this.stepTimeout = setTimeout(step, delayMs);
  }
}
