#!/usr/bin/env node
import { Command } from 'commander';
import { description, name, version } from '../../../package.json';
import { OperatorError } from './operatorError';

// Each command loads on demand, so that --help answers at once.
const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText(
    'after',
    '\nSettings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, PUBLIC_URL\nand others, described in docs/running.md.',
  );

program
  .command('demo')
  .description('serve a demo catalog and accounts')
  .option('--memory', 'keep the database in memory, so that each start is fresh')
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

program
  .command('serve')
  .description('serve a real installation')
  .action(async () => (await import('./commands/serve')).runServe());

program
  .command('backup')
  .description('write the whole database, images included, to one file')
  .argument('[file]', 'by default a new file in BACKUP_DIR, which expires after 7 days')
  .action(async (file) => (await import('./commands/backup')).runBackup(file));

program
  .command('restore')
  .description('load a backup, from either engine, into an empty database')
  .argument('<file>')
  .option('--replace', 'discard what the database holds')
  .action(async (file, options) => (await import('./commands/backup')).runRestore(file, options));

program
  .command('admin')
  .description('make an email address an administrator')
  .argument('<email>')
  .option('--revoke', 'take the role away')
  .action(async (email, options) => (await import('./commands/admin')).runAdmin(email, options));

program
  .command('import')
  .description("import one vendor's price list from XLSX or CSV")
  .argument('<file>')
  .requiredOption('--vendor <name>', 'whose list it is')
  .option('--dry-run', 'show what each row would do, and change nothing')
  .option('--json', 'print the rows as JSON')
  .option('--skip-refused', 'import the other rows when some are refused')
  .option(
    '--column <title=role>',
    'say what a column holds, by its title or number; repeatable. Roles: sku, name, brand, model, category, description, price_ttc, price_ht, price, vat, stock, delay, warranty, cities, active, spec, ignore',
    (choice: string, earlier: string[] = []) => [...earlier, choice],
  )
  .option('--tax <ttc|ht>', 'whether prices include tax, where the file does not say')
  .option(
    '--encoding <name>',
    'utf-8, windows-1252, windows-1256, utf-16le, utf-16be, macintosh or cp850',
  )
  .option('--sheet <name>', 'the sheet to read (default: the first with known columns)')
  .option('--header-row <number>', 'the row of column titles (default: found)')
  .option('--category <name>', 'for new products whose category is blank or unknown')
  .option('--vat <percent>', 'for new offers with no rate (default: 20)')
  .option('--stock <units>', 'for new offers with no stock (default: 0)')
  .option('--delay <days>', 'for new offers with no delay (default: 7)')
  .action(async (file, options) => (await import('./commands/import')).runImport(file, options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
