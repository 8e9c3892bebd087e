import { z } from 'zod';

import {
  createListParamSchema,
  createLocalizedTextSchema,
  createOptionalSchema,
  InstantSchema,
  PageQuerySchema,
  RecordIdSchema,
  SecureUrlSchema,
  SortOrderSchema,
  SymbolSchema,
} from './common';

export const MAX_LESSON_COUNT = 200;

export const CONTENT_TYPES = ['live', 'clip', 'course', 'earningsCall', 'article'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const SecondsSchema = z.int().min(0).max(1_000_000);

export const ContentSummarySchema = z.object({
  id: z.string(),
  type: z.enum(CONTENT_TYPES),
  title: z.string(),
  topics: z.array(z.string()),
  /** The security of an earnings call. */
  symbol: z.string().nullable(),
  durationSec: z.int().nullable(),
  mediaUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  startsAt: InstantSchema.nullable(),
  publishedAt: InstantSchema,
  lessonIds: z.array(z.string()),
});
export type ContentSummary = z.infer<typeof ContentSummarySchema>;

const LessonSchema = z.object({
  id: z.string(),
  title: z.string(),
  mediaUrl: z.string(),
  durationSec: z.int().nullable(),
});
export type Lesson = z.infer<typeof LessonSchema>;

export const ContentSchema = ContentSummarySchema.extend({
  /** Markdown: an article's text, or a video's description. */
  body: z.string(),
  lessons: z.array(LessonSchema),
});
export type Content = z.infer<typeof ContentSchema>;

export const TopicSchema = z.object({ id: z.string(), name: z.string() });
export type Topic = z.infer<typeof TopicSchema>;

export const PlaylistSchema = z.object({
  id: z.string(),
  title: z.string(),
  contentIds: z.array(z.string()),
  thumbnailUrl: z.string().nullable(),
});
export type Playlist = z.infer<typeof PlaylistSchema>;

export const PlaylistDetailSchema = PlaylistSchema.extend({ items: z.array(ContentSummarySchema) });
export type PlaylistDetail = z.infer<typeof PlaylistDetailSchema>;

export const ContentQuerySchema = PageQuerySchema.extend({
  type: z.enum(CONTENT_TYPES).optional(),
  topics: createListParamSchema(RecordIdSchema, 100).optional(),
  symbol: SymbolSchema.optional(),
  q: z.string().max(200).optional(),
});
export type ContentQuery = z.infer<typeof ContentQuerySchema>;

const LessonRecordSchema = z.object({
  id: RecordIdSchema,
  title: createLocalizedTextSchema(300),
  mediaUrl: SecureUrlSchema,
  durationSec: SecondsSchema.nullable().default(null),
});
export type LessonRecord = z.infer<typeof LessonRecordSchema>;

export const ContentRecordSchema = z
  .object({
    id: RecordIdSchema,
    type: z.enum(CONTENT_TYPES),
    title: createLocalizedTextSchema(300),
    body: createOptionalSchema(createLocalizedTextSchema(100_000)),
    topics: z.array(RecordIdSchema).max(20).default([]),
    symbol: SymbolSchema.nullish(),
    durationSec: SecondsSchema.nullish(),
    mediaUrl: createOptionalSchema(SecureUrlSchema),
    thumbnailUrl: createOptionalSchema(SecureUrlSchema),
    lessons: z
      .array(LessonRecordSchema)
      .max(MAX_LESSON_COUNT)
      .refine((lessons) => new Set(lessons.map((lesson) => lesson.id)).size === lessons.length, 'Duplicate lesson id')
      .default([]),
    startsAt: InstantSchema.nullish(),
    publishedAt: InstantSchema,
  })
  .refine(({ type, mediaUrl, lessons }) => type === 'article' || mediaUrl || lessons.length > 0, {
    path: ['mediaUrl'],
    error: 'Required unless the content is an article or has lessons',
  });
export type ContentRecord = z.infer<typeof ContentRecordSchema>;

export const TopicRecordSchema = z.object({ id: RecordIdSchema, name: createLocalizedTextSchema(100) });
export type TopicRecord = z.infer<typeof TopicRecordSchema>;

export const PlaylistRecordSchema = z.object({
  id: RecordIdSchema,
  title: createLocalizedTextSchema(300),
  contentIds: z.array(RecordIdSchema).max(200),
  sortOrder: SortOrderSchema.default(0),
});
export type PlaylistRecord = z.infer<typeof PlaylistRecordSchema>;
