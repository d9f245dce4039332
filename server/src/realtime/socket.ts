import { CLOSE_CODES, type ServerMessage } from '@harupum/domain/realtime';
import type { WebSocket } from 'ws';

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

export function rejectSocket(socket: WebSocket, reason: string): void {
  socket.close(CLOSE_CODES.policyViolation, reason);
}
