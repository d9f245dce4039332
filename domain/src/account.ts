import { z } from 'zod';

import { shortTextSchema } from './fields.ts';

export const languageSchema = z.enum(['ko', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const notificationSettingsSchema = z.object({
  clockOutReminder: z.boolean(),
  tasks: z.boolean(),
  issuePhotos: z.boolean(),
  tbmReports: z.boolean(),
  documents: z.boolean(),
  applications: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  clockOutReminder: true,
  tasks: true,
  issuePhotos: true,
  tbmReports: true,
  documents: true,
  applications: true,
};

export const userSchema = z.object({
  id: z.string(),
  /** Empty until the user completes the profile step. */
  name: z.string(),
  trade: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  notificationSettings: notificationSettingsSchema,
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({ name: shortTextSchema.min(1), trade: shortTextSchema });
export type Profile = z.infer<typeof profileSchema>;

export const accountInputSchema = profileSchema
  .extend({ language: languageSchema, notificationSettings: notificationSettingsSchema.partial() })
  .partial();
export type AccountInput = z.infer<typeof accountInputSchema>;

export function applyAccountInput(user: User, input: AccountInput): User {
  return {
    ...user,
    ...input,
    notificationSettings: { ...user.notificationSettings, ...input.notificationSettings },
  };
}
