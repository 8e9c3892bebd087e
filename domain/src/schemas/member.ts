import { z } from 'zod';

import { createTextSchema, EmailSchema, InstantSchema, LanguageSchema, RecordIdSchema } from './common';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const UserSchema = z.object({
  id: z.string(),
  /** Null until the back office has a member with this e-mail address. */
  memberId: z.string().nullable(),
  /** The name registered with the exchange. */
  name: z.string().nullable(),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language: LanguageSchema,
  createdAt: InstantSchema,
  deletionRequestedAt: InstantSchema.nullable(),
});
export type User = z.infer<typeof UserSchema>;

export const ProfileUpdateSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).optional(),
  language: LanguageSchema.optional(),
});
export type ProfileUpdate = z.infer<typeof ProfileUpdateSchema>;

export const MemberRecordSchema = z.object({
  memberId: RecordIdSchema,
  email: EmailSchema,
  name: createTextSchema(200).nullish(),
  /** Shown until the member chooses a display name. */
  displayName: createTextSchema(200).nullish(),
  phone: createTextSchema(40).nullish(),
  /** False closes the holder services to the member. If omitted, the current setting stays. */
  holderServicesEnabled: z.boolean().nullish(),
});
export type MemberRecord = z.infer<typeof MemberRecordSchema>;
