import {
  importChoices,
  PRICE_LIST_LIMITS,
  type ImportChoices,
  type ImportPreview,
} from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readShippedCities } from '../catalog/cities';
import { Refusal } from '../http/refusal';
import { EMPTY_CATALOG } from '../importing/knownCatalog';
import { categoryFinder } from '../importing/matching';
import { planImport, previewOf } from '../importing/plan';
import { readPriceList } from '../importing/reading/readPriceList';
import {
  describeLayout,
  describeRow,
  explainLayoutProblem,
  explainProblem,
} from '../importing/report';
import { readCategoryTree } from '../office/categoryTree';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { readSettings } from '../settings';

interface ImportOptions {
  vendor: string;
  category?: string;
  dryRun?: boolean;
  json?: boolean;
  skipRefused?: boolean;
}

/** Reads one byte past the limit at most, which is enough to refuse the file. */
async function readUpload(path: string): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: PRICE_LIST_LIMITS.bytes }));
  } catch (error) {
    throw new OperatorError(`Cannot read the file: ${(error as Error).message}`);
  }
}

function readChoices(options: ImportOptions): ImportChoices {
  const { data, error } = importChoices.safeParse({ ...options, category: undefined });
  if (data) return data;
  const flag = String(error.issues[0]?.path[0]).replace('headerRow', 'header-row');
  throw new OperatorError(`--${flag} has a value that it does not take. See tajhiz import --help`);
}

/** With --json, standard output holds the rows and nothing else. */
function print(preview: ImportPreview, { json, dryRun }: ImportOptions, ending: string): void {
  if (preview.problem) throw new OperatorError(explainLayoutProblem(preview.problem));
  const tell = json ? console.error : console.log;
  tell(describeLayout(preview).join('\n'));
  if (json) {
    const rows = preview.rows.map((row) => ({
      ...row,
      problems: row.problems.map((problem) => ({ ...problem, message: explainProblem(problem) })),
    }));
    console.log(JSON.stringify(rows, null, 2));
  } else {
    const rows = preview.rows.filter(({ outcome }) => dryRun || outcome === 'refused');
    if (rows.length > 0) console.log(rows.map(describeRow).join('\n'));
  }
  const counts = Object.entries(preview.counts).map(([outcome, count]) => `${count} ${outcome}`);
  tell(`${counts.join(', ')}. ${ending}`);
}

const DRY_RUN = 'This was a dry run, and changed nothing.';

async function categoryNamed({ db }: Services, name: string): Promise<string> {
  const tree = await readCategoryTree(db.guest);
  const reading = categoryFinder(tree.filter(({ active }) => active))(name);
  if ('value' in reading) return reading.value;
  throw new OperatorError(
    `--category must name one category, as "Parent > Child" if need be: ${name}`,
  );
}

async function importInto(
  services: Services,
  file: Buffer,
  given: ImportChoices,
  options: ImportOptions,
): Promise<void> {
  const { commitImport, previewImport } = await import('../importing/importPriceList');
  const vendors = await services.db.guest.selectFrom('vendors').select(['id', 'name']).execute();
  const vendor =
    vendors.find(({ name }) => name === options.vendor) ??
    vendors.find(({ name }) => foldText(name) === foldText(options.vendor));
  const category = options.category ? await categoryNamed(services, options.category) : undefined;
  const request = { file, choices: { ...given, category } };
  if (options.dryRun) {
    return print(await previewImport(services, vendor?.id ?? null, request), options, DRY_RUN);
  }
  if (!vendor) {
    throw new OperatorError(
      `No vendor is named "${options.vendor}". Create it in the back office.`,
    );
  }
  try {
    const skipRefused = options.skipRefused ?? false;
    print(
      await commitImport(services, vendor.id, { ...request, skipRefused }),
      options,
      'Imported.',
    );
  } catch (error) {
    const stoppedBy = error instanceof Refusal ? error.reply.code : '';
    if (stoppedBy !== 'rows_refused' && stoppedBy !== 'columns_unclear') throw error;
    print(await previewImport(services, vendor.id, request), options, 'Nothing was imported.');
    throw new OperatorError('Mend the refused rows, or give --skip-refused to import the others.');
  }
}

/** Before there is a database, a dry run compares the file with an empty catalog and makes none. */
async function previewAlone(
  file: Buffer,
  given: ImportChoices,
  options: ImportOptions,
): Promise<void> {
  const choices = { ...given, category: options.category };
  const { layout, rows } = await readPriceList(file, choices, await readShippedCities());
  print(previewOf(layout, await planImport(rows, EMPTY_CATALOG, choices)), options, DRY_RUN);
}

export async function runImport(path: string, options: ImportOptions): Promise<void> {
  const settings = readSettings({ LOG_LEVEL: 'silent', ...process.env });
  const choices = readChoices(options);
  const file = await readUpload(path);
  try {
    if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'database'))) {
      if (options.dryRun) return await previewAlone(file, choices, options);
      throw new OperatorError('DATA_DIR holds no database yet, and so no vendor to import for.');
    }
    const { withServices } = await import('./lifetime');
    await withServices(settings, (services) => importInto(services, file, choices, options));
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(error.message) : error;
  }
}
