import { z } from 'zod';

import { createTextSchema, SortOrderSchema } from './common';

export const MAX_SHORTCUT_COUNT = 8;

/** The app owns the service catalogue, so the server accepts keys that a newer version of the app may add. */
export const ShortcutSchema = z.object({ serviceKey: createTextSchema(50), sortOrder: SortOrderSchema });
export type Shortcut = z.infer<typeof ShortcutSchema>;
