import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { AuditEntrySchema, AuditQuerySchema } from '@tonkla/domain/schemas/office';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Feature } from '../feature';

export function createOfficeFeature({ db }: ServerContext): Feature {
  return {
    registerOfficeRoutes(office) {
      const schema = { querystring: AuditQuerySchema, response: { 200: z.array(AuditEntrySchema) } };
      office.get('/writes', { schema }, async ({ query }) => {
        const latestWrites = db.selectFrom('officeWrites').selectAll().orderBy('id', 'desc').limit(query.limit);
        const rows = await (query.kind ? latestWrites.where('kind', '=', query.kind) : latestWrites).execute();
        return rows.map((row) => ({ ...row, writtenAt: toBangkokIsoString(row.writtenAt) }));
      });
    },
  };
}
