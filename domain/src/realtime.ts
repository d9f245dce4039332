import { z } from 'zod';

/** An event carries no content: the client refetches through routes that check visibility. */
export const realtimeEventSchema = z.object({
  type: z.enum([
    'task.updated',
    'photo.added',
    'photo.updated',
    'member.joined',
    'member.left',
    'project.updated',
    'tbm.updated',
    'document.updated',
    'application.updated',
    'journal.updated',
  ]),
  projectId: z.string(),
  id: z.string(),
});
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

/** `ping` is a message because React Native's WebSocket does not report pong frames. */
export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** `refetch` means that the server may have missed events. */
export type ServerMessage = RealtimeEvent | { type: 'ready' | 'pong' | 'refetch' };

/** WebSocket close codes, from RFC 6455. */
export const CLOSE_CODES = { goingAway: 1001, policyViolation: 1008, internalError: 1011 };

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
