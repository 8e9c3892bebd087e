import { z } from 'zod';

import { createLocalizedTextSchema, RecordIdSchema, SecureUrlSchema, SortOrderSchema } from './common';

/** A deep link may have any scheme except those that run code or read local files. */
const LinkSchema = z
  .url({
    protocol: /^(?!(javascript|vbscript|data|blob|file|content|http)$)/,
    error: 'Expected an https URL or a deep link',
  })
  .max(2000);

const ChannelSchema = z.object({ id: z.string(), name: z.string(), description: z.string(), url: z.string() });

const PartnerAppSchema = ChannelSchema.extend({
  appStoreUrl: z.string(),
  playStoreUrl: z.string(),
  logoUrl: z.string().nullable(),
});
export type PartnerApp = z.infer<typeof PartnerAppSchema>;

export const DirectorySchema = z.object({
  partnerApps: z.array(PartnerAppSchema),
  channels: z.array(ChannelSchema),
  wifiNetworkName: z.string().nullable(),
});
export type Directory = z.infer<typeof DirectorySchema>;

const EntryRecordSchema = z.object({
  id: RecordIdSchema,
  name: createLocalizedTextSchema(100),
  description: createLocalizedTextSchema(300).nullish(),
  url: LinkSchema.nullish(),
  appStoreUrl: SecureUrlSchema.nullish(),
  playStoreUrl: SecureUrlSchema.nullish(),
  logoUrl: SecureUrlSchema.nullish(),
  sortOrder: SortOrderSchema.default(0),
});

export const DirectoryRecordSchema = z.discriminatedUnion('kind', [
  EntryRecordSchema.extend({
    kind: z.literal('partnerApp'),
    url: LinkSchema,
    appStoreUrl: SecureUrlSchema,
    playStoreUrl: SecureUrlSchema,
  }),
  EntryRecordSchema.extend({ kind: z.literal('channel'), url: LinkSchema }),
  EntryRecordSchema.extend({ kind: z.literal('wifi') }),
]);
export type DirectoryRecord = z.infer<typeof DirectoryRecordSchema>;
