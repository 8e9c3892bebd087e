import { Command } from 'commander';

import { parseSettings } from '../config';
import { registerImportCommand } from './importCommand';
import { createOfficeClient, OfficeSettingsSchema, type OfficeClient } from './officeClient';
import { registerServiceCommands } from './serviceCommands';

// Created on demand, so that --help needs no settings.
function createClient(): OfficeClient {
  return createOfficeClient(parseSettings(OfficeSettingsSchema, process.env));
}

const program = new Command('office').description("Tonkla's back office. Reads API_URL and OFFICE_KEY.");
registerImportCommand(program, createClient);
registerServiceCommands(program, createClient);

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
