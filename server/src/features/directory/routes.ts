import { DirectoryRecordSchema, DirectorySchema } from '@tonkla/domain/schemas/directory';

import { getDirectory, writeDirectory } from './queries';
import type { ServerContext } from '../../context';
import { deleteById } from '../../db/deleteById';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import { registerOfficeKind } from '../office/officeKind';

export function createDirectoryFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes(app) {
      app.get('/directory', { schema: { response: { 200: DirectorySchema } } }, (request) =>
        getDirectory(context.db, getRequestLanguage(request)),
      );
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'directory',
        recordSchema: DirectoryRecordSchema,
        write: writeDirectory,
        withdrawById: (transaction, id) => deleteById(transaction, 'directoryEntries', id),
      });
    },
  };
}
