import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatInteger } from '@tonkla/domain/numberFormat';
import { Argument, InvalidArgumentError, type Command } from 'commander';

import { IMPORT_KINDS, type ImportKindName } from './kinds';
import { OfficeRefusal, type OfficeClient } from './officeClient';
import { parseFile } from './parseFile';
import type { DateOrder } from './table/dateCells';
import { FileError, type RowIssue } from './table/fileError';

const MAX_PRINTED_ISSUE_COUNT = 20;

/** A larger file takes over a second, so its steps are announced. */
const LARGE_FILE_BYTES = 1_000_000;

interface ImportOptions {
  dryRun?: boolean;
  withdraw?: boolean;
  encoding?: string;
  dateFormat?: DateOrder;
  symbol?: string;
  type?: string;
  source?: string;
}

/** Accepts `dmy` and `mdy`, and patterns such as `d/m/yyyy`. */
function parseDateFormat(value: string): DateOrder {
  if (/^d/i.test(value)) return 'dayFirst';
  if (/^m/i.test(value)) return 'monthFirst';
  throw new InvalidArgumentError('Expected dmy or mdy.');
}

function createRowsError(issues: RowIssue[]): FileError {
  const lines = issues.slice(0, MAX_PRINTED_ISSUE_COUNT).map(({ location, message }) => `${location}: ${message}`);
  if (issues.length > lines.length) lines.push(`and ${formatInteger(issues.length - lines.length)} more bad rows`);
  return new FileError(lines.join('\n'));
}

function describeOperation({ dryRun, withdraw }: ImportOptions): string {
  if (withdraw) return dryRun ? 'would withdraw' : 'withdrew';
  return dryRun ? 'would import' : 'imported';
}

function describeIgnored(label: string, names: string[]): string[] {
  return names.length > 0 ? [`Ignored ${label}: ${names.join(', ')}`] : [];
}

/** Imports one file, all or nothing, and resolves to the lines of its report. */
async function importFile(
  client: OfficeClient,
  kind: ImportKindName,
  file: string,
  options: ImportOptions,
): Promise<string[]> {
  const { dryRun, withdraw, encoding, dateFormat: dateOrder, symbol, type, source } = options;
  // npm runs scripts from the project root, and records the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file)).catch((error: Error) => {
    throw new FileError(error.message);
  });
  const isLarge = bytes.length > LARGE_FILE_BYTES;

  if (isLarge) console.error(`${file}: reading…`);
  const parsed = await parseFile(file, bytes, IMPORT_KINDS[kind], {
    encoding,
    dateOrder,
    defaults: { symbol, type, source },
  });
  if (parsed.issues.length > 0) throw createRowsError(parsed.issues);

  if (isLarge) console.error(`${file}: sending ${formatInteger(parsed.records.length)} records…`);
  const records = parsed.records.map((record) => record.fields);
  const sendRecords = withdraw ? client.withdrawRecords : client.putRecords;
  const result = await sendRecords(kind, records, dryRun).catch((error: unknown) => {
    if (!(error instanceof OfficeRefusal)) throw error;
    if (withdraw && error.statusCode === 404)
      throw new Error(`--withdraw does not apply to ${kind}. See the withdraw command`);
    if (![409, 413, 422].includes(error.statusCode)) throw error;
    const issues = error.issues.map(({ index, message }) => ({
      location: parsed.records[index]?.location ?? '',
      message,
    }));
    throw issues.length > 0 ? createRowsError(issues) : new FileError(error.message);
  });

  const skippedCount = formatInteger(result.skippedCount + parsed.skippedRowCount);
  const summary = `${describeOperation(options)} ${formatInteger(result.acceptedCount)}, skipped ${skippedCount}`;
  return [
    summary,
    ...result.warnings,
    ...describeIgnored('columns', parsed.ignoredHeaders),
    ...describeIgnored('sheets', parsed.ignoredSheetNames),
  ];
}

export function registerImportCommand(program: Command, createClient: () => OfficeClient): void {
  program
    .command('import')
    .description("import JSON, CSV, TSV, .xlsx or the exchange's .xls; each file is all or nothing")
    .addArgument(new Argument('<kind>', 'what the files hold').choices(Object.keys(IMPORT_KINDS)))
    .argument('<files...>')
    .option('--dry-run', 'check the files and write nothing')
    .option('--withdraw', 'take back the records of files that were imported by mistake')
    .option('--encoding <label>', 'text encoding, such as windows-874 (default: utf-8)')
    .option('--date-format <order>', 'dmy or mdy, for dates that could be either', parseDateFormat)
    .option('--symbol <symbol>', 'for a file without a symbol column')
    .option('--type <type>', 'for a file without a type column')
    .option('--source <source>', 'for a file without a source column')
    .action(async (kind: ImportKindName, files: string[], options: ImportOptions) => {
      const client = createClient();
      for (const [index, file] of files.entries()) {
        const progress = files.length > 1 ? `[${index + 1}/${files.length}] ` : '';
        try {
          const reportLines = await importFile(client, kind, file, options);
          console.log(`${progress}${file}: ${reportLines.join('\n  ')}`);
        } catch (error) {
          if (!(error instanceof FileError)) throw error;
          for (const line of error.message.split('\n')) console.error(`${file}: ${line}`);
          console.error(`${progress}${file}: refused; nothing was written`);
          process.exitCode = 1;
        }
      }
    });
}
