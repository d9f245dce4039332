import { z } from 'zod';

// APNs and FCM tokens are printable ASCII, and at present under 200 characters.
const MAX_PUSH_TOKEN_LENGTH = 1024;

export const pushPlatformSchema = z.enum(['ios', 'android']);

export const pushTokenInputSchema = z.object({
  platform: pushPlatformSchema,
  pushToken: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/),
});
export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
