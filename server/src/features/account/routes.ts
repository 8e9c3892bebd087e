import { DeletionRequestSchema, DeviceSchema } from '@tonkla/domain/schemas/account';
import { IdParamsSchema } from '@tonkla/domain/schemas/common';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { exportUserData } from './dataExport';
import {
  deleteUserData,
  listDeletionRequests,
  readmitMember,
  requestDeletion,
  withdrawDeletionRequest,
} from './deletion';
import { listDevices, signOutDevice } from './devices';
import type { MarketCache } from '../market/marketCache';
import { executeOfficeWrite } from '../office/officeWrite';

function registerMemberRoutes(member: RouteScope, context: ServerContext, marketCache: MarketCache): void {
  member.get('/me/devices', { schema: { response: { 200: z.array(DeviceSchema) } } }, (request) =>
    listDevices(context, request.userId, request.sessionId),
  );
  member.delete('/me/devices/:id', { schema: { params: IdParamsSchema } }, async (request, reply) => {
    await signOutDevice(context.db, request.userId, request.params.id);
    return reply.code(204).send();
  });

  member.get('/me/export', (request) => {
    const { userId, sessionId } = request;
    return exportUserData(context, marketCache.getState(), {
      userId,
      sessionId,
      language: getRequestLanguage(request),
    });
  });

  member.post('/me/deletion-request', async (request, reply) => {
    await requestDeletion(context, request.userId);
    return reply.code(204).send();
  });
  member.delete('/me/deletion-request', async (request, reply) => {
    await withdrawDeletionRequest(context.db, request.userId);
    return reply.code(204).send();
  });
}

function registerOfficeRoutes(office: RouteScope, context: ServerContext): void {
  office.get('/deletions', { schema: { response: { 200: z.array(DeletionRequestSchema) } } }, () =>
    listDeletionRequests(context.db),
  );
  office.post('/deletions/:id', { schema: { params: z.object({ id: z.uuid() }) } }, async ({ params }, reply) => {
    await executeOfficeWrite(context, { kind: 'members', operation: 'delete', recordCount: 1 }, (transaction) =>
      deleteUserData(context, transaction, params.id),
    );
    return reply.code(204).send();
  });
  office.delete('/deleted-members/:id', { schema: { params: IdParamsSchema } }, async ({ params }, reply) => {
    await executeOfficeWrite(context, { kind: 'members', operation: 'readmit', recordCount: 1 }, (transaction) =>
      readmitMember(transaction, params.id),
    );
    return reply.code(204).send();
  });
}

export function createAccountFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerMemberRoutes: (member) => registerMemberRoutes(member, context, marketCache),
    registerOfficeRoutes: (office) => registerOfficeRoutes(office, context),
  };
}
