import { TICKET_STATUSES, type TicketStatus } from '@tonkla/domain/schemas/tickets';
import { Argument, Option, type Command } from 'commander';

import type { OfficeClient } from './officeClient';

const WITHDRAWABLE_KINDS = [
  'news',
  'events',
  'content',
  'playlists',
  'topics',
  'directory',
  'actions',
  'holidays',
  'payments',
];

interface StatusOptions {
  status: TicketStatus;
}

function createStatusOption(defaultStatus: TicketStatus): Option {
  return new Option('--status <status>').choices(TICKET_STATUSES).default(defaultStatus);
}

export function registerServiceCommands(program: Command, createClient: () => OfficeClient): void {
  async function printResponse(...request: Parameters<OfficeClient['sendRequest']>): Promise<void> {
    const responseBody = await createClient().sendRequest(...request);
    console.log(responseBody === undefined ? 'Done.' : JSON.stringify(responseBody, null, 2));
  }

  program
    .command('withdraw')
    .description('withdraw one record')
    .addArgument(new Argument('<kind>').choices(WITHDRAWABLE_KINDS))
    .argument('<id>')
    .action((kind: string, id: string) => printResponse('DELETE', `/${kind}/${encodeURIComponent(id)}`));

  program
    .command('registrants <eventId>')
    .description("list an event's registrations")
    .action((eventId: string) => printResponse('GET', `/events/${encodeURIComponent(eventId)}/registrations`));

  program
    .command('attend <eventId> <registrationIds...>')
    .description('mark registrations as attended')
    .action((eventId: string, registrationIds: string[]) =>
      printResponse('POST', `/events/${encodeURIComponent(eventId)}/attendance`, { registrationIds }),
    );

  program
    .command('tickets')
    .description('list support messages and holder requests, oldest first')
    .addOption(createStatusOption('open'))
    .action(({ status }: StatusOptions) => printResponse('GET', `/tickets?status=${status}`));

  program
    .command('reply <reference> <text>')
    .description('reply to a support message or holder request')
    .addOption(createStatusOption('completed'))
    .action((reference: string, reply: string, { status }: StatusOptions) =>
      printResponse('PUT', `/tickets/${encodeURIComponent(reference)}/reply`, { reply, status }),
    );

  program
    .command('deletions')
    .description('list pending data deletion requests')
    .action(() => printResponse('GET', '/deletions'));

  program
    .command('delete-user <userId>')
    .description('carry out a pending deletion request; this cannot be undone')
    .action((userId: string) => printResponse('POST', `/deletions/${encodeURIComponent(userId)}`));

  program
    .command('readmit <memberId>')
    .description("let imports accept a deleted member's id again")
    .action((memberId: string) => printResponse('DELETE', `/deleted-members/${encodeURIComponent(memberId)}`));

  program
    .command('writes [kind]')
    .description('list the latest back-office writes')
    .action((kind?: string) => printResponse('GET', `/writes?${new URLSearchParams(kind ? { kind } : {})}`));
}
