import {
  ContentProgressSchema,
  FollowSchema,
  FollowTargetSchema,
  ProgressUpdateSchema,
} from '@tonkla/domain/schemas/learning';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import { addFollow, listFollows, listProgress, removeFollow, saveProgress } from './queries';

export function createLearningFeature(context: ServerContext): Feature {
  return {
    registerMemberRoutes(member) {
      member.get('/me/follows', { schema: { response: { 200: z.array(FollowSchema) } } }, (request) =>
        listFollows(context, request.userId, getRequestLanguage(request)),
      );
      member.post('/me/follows', { schema: { body: FollowTargetSchema } }, async (request, reply) => {
        await addFollow(context, request.userId, request.body);
        return reply.code(204).send();
      });
      member.delete('/me/follows', { schema: { querystring: FollowTargetSchema } }, async (request, reply) => {
        await removeFollow(context.db, request.userId, request.query);
        return reply.code(204).send();
      });

      member.get('/me/progress', { schema: { response: { 200: z.array(ContentProgressSchema) } } }, (request) =>
        listProgress(context.db, request.userId),
      );
      member.put('/me/progress', { schema: { body: ProgressUpdateSchema } }, async (request, reply) => {
        await saveProgress(context, request.userId, request.body);
        return reply.code(204).send();
      });
    },
  };
}
