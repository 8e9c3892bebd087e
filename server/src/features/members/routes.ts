import { MemberRecordSchema, ProfileUpdateSchema, UserSchema } from '@tonkla/domain/schemas/member';

import type { ServerContext } from '../../context';
import type { Feature } from '../feature';
import { getUser, updateProfile } from './queries';
import { withdrawMembers } from './withdrawMembers';
import { writeMembers } from './writeMembers';
import { registerOfficeKind } from '../office/officeKind';

export function createMembersFeature(context: ServerContext): Feature {
  const { db } = context;
  const response = { 200: UserSchema };

  return {
    registerMemberRoutes(member) {
      member.get('/me', { schema: { response } }, (request) => getUser(db, request.userId));
      member.patch('/me', { schema: { body: ProfileUpdateSchema, response } }, (request) =>
        updateProfile(db, request.userId, request.body),
      );
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'members',
        recordSchema: MemberRecordSchema,
        write: (transaction, records) => writeMembers(context, transaction, records),
        withdrawRecords: (transaction, records) => withdrawMembers(context, transaction, records),
      });
    },
  };
}
