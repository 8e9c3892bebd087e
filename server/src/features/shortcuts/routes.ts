import { ShortcutSchema } from '@tonkla/domain/schemas/shortcuts';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Feature } from '../feature';
import { listShortcuts, replaceShortcuts } from './queries';

const ShortcutListSchema = z.array(ShortcutSchema);

export function createShortcutsFeature({ db }: ServerContext): Feature {
  return {
    registerMemberRoutes(member) {
      const response = { 200: ShortcutListSchema };
      member.get('/me/shortcuts', { schema: { response } }, (request) => listShortcuts(db, request.userId));
      member.put('/me/shortcuts', { schema: { body: ShortcutListSchema, response } }, async (request) => {
        await replaceShortcuts(db, request.userId, request.body);
        return listShortcuts(db, request.userId);
      });
    },
  };
}
