import { TICKET_STATUSES, type TicketStatus } from '@tonkla/domain/schemas/tickets';
import { Argument, Option, type Command } from 'commander';

import { IMPORT_KINDS } from './kinds';
import { type OfficeClient, OfficeRefusal } from './officeClient';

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
  status?: TicketStatus;
}

function createStatusOption(description: string): Option {
  return new Option('--status <status>', description).choices(TICKET_STATUSES);
}

export function registerServiceCommands(program: Command, createClient: () => OfficeClient): void {
  async function printResponse(...request: Parameters<OfficeClient['sendRequest']>): Promise<void> {
    const responseBody = await createClient().sendRequest(...request);
    console.log(responseBody === undefined ? 'Done.' : JSON.stringify(responseBody, null, 2));
  }

  /** `target` names what a 404 response did not find. */
  async function printResponseFor(target: string, ...request: Parameters<OfficeClient['sendRequest']>): Promise<void> {
    await printResponse(...request).catch((error: unknown) => {
      throw error instanceof OfficeRefusal && error.statusCode === 404 ? new Error(`There is no ${target}`) : error;
    });
  }

  program
    .command('withdraw')
    .description('withdraw one record; a coming event is cancelled, and its registrants are told')
    .addArgument(new Argument('<kind>', 'what to withdraw').choices(WITHDRAWABLE_KINDS))
    .argument('<id>')
    .action((kind: string, id: string) =>
      printResponseFor(`record ${id} in ${kind}`, 'DELETE', `/${kind}/${encodeURIComponent(id)}`),
    );

  program
    .command('registrants <eventId>')
    .description("list an event's registrations")
    .action((eventId: string) =>
      printResponseFor(`event ${eventId}`, 'GET', `/events/${encodeURIComponent(eventId)}/registrations`),
    );

  program
    .command('attend <eventId> <registrationIds...>')
    .description('mark registrations as attended')
    .action((eventId: string, registrationIds: string[]) =>
      printResponseFor(`event ${eventId}`, 'POST', `/events/${encodeURIComponent(eventId)}/attendance`, {
        registrationIds,
      }),
    );

  program
    .command('tickets')
    .description('list support messages and holder requests, oldest first')
    .addOption(createStatusOption('by default, open and inProgress'))
    .action(({ status }: StatusOptions) =>
      printResponse('GET', `/tickets?${new URLSearchParams(status ? { status } : {})}`),
    );

  program
    .command('reply <reference> <text>')
    .description('reply to a support message or holder request')
    .addOption(createStatusOption("the ticket's new status").default('completed'))
    .action((reference: string, reply: string, { status }: StatusOptions) =>
      printResponseFor(
        `ticket with the reference ${reference}`,
        'PUT',
        `/tickets/${encodeURIComponent(reference)}/reply`,
        { reply, status },
      ),
    );

  program
    .command('deletions')
    .description('list pending data deletion requests')
    .action(() => printResponse('GET', '/deletions'));

  program
    .command('delete-user <userId>')
    .description('carry out a pending deletion request; this cannot be undone')
    .action((userId: string) =>
      printResponseFor(
        `pending deletion request of user ${userId}`,
        'POST',
        `/deletions/${encodeURIComponent(userId)}`,
      ),
    );

  program
    .command('readmit <memberId>')
    .description("let imports accept a deleted member's id again")
    .action((memberId: string) =>
      printResponseFor(`deleted member ${memberId}`, 'DELETE', `/deleted-members/${encodeURIComponent(memberId)}`),
    );

  program
    .command('writes')
    .description('list the latest back-office writes')
    .addArgument(new Argument('[kind]').choices([...Object.keys(IMPORT_KINDS), 'tickets']))
    .action((kind?: string) => printResponse('GET', `/writes?${new URLSearchParams(kind ? { kind } : {})}`));
}
