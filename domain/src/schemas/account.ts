import { z } from 'zod';

import { InstantSchema } from './common';

export const DeviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: InstantSchema,
  lastActiveAt: InstantSchema,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof DeviceSchema>;

export const DeletionRequestSchema = z.object({
  userId: z.string(),
  memberId: z.string().nullable(),
  email: z.string(),
  deletionRequestedAt: InstantSchema,
});
export type DeletionRequest = z.infer<typeof DeletionRequestSchema>;
