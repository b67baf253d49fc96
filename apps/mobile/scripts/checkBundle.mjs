/** Weighs the Android export against its budgets, and checks that React Compiler ran on it. */
import { transformSync } from '@babel/core';
import reactCompiler from 'babel-plugin-react-compiler';
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUDGETS = { bytecode: 6_000_000, assets: 2_500_000 };
const EXPORT = '.expo/native';

const readJson = (path) => JSON.parse(readFileSync(join(EXPORT, path), 'utf8'));
const sizeOf = (path) => statSync(join(EXPORT, path)).size;
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

function checkSizes({ bundle, assets }) {
  const files = new Set(assets.map(({ path }) => path));
  const sizes = {
    bytecode: sizeOf(bundle),
    assets: [...files].reduce((sum, path) => sum + sizeOf(path), 0),
  };
  for (const [part, size] of Object.entries(sizes)) {
    console.log(`Android ${part}: ${megabytes(size)} of ${megabytes(BUDGETS[part])}`);
    if (size >= BUDGETS[part]) process.exitCode = 1;
  }
}

/** What the compiler says of each component and hook in the file. */
function compilerEvents({ path, text }) {
  const events = [];
  const logger = { logEvent: (_, event) => events.push({ path, ...event }) };
  transformSync(text, {
    filename: path,
    configFile: false,
    code: false,
    parserOpts: { plugins: path.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [[reactCompiler, { logger, panicThreshold: 'none' }]],
  });
  return events;
}

function checkCompiler(modules) {
  const own = modules.filter(({ path }) =>
    /^(?!.*node_modules).*mobile\/src\/.*\.tsx?$/.test(path),
  );
  // No source asks for the compiler's runtime, so only the compiler can have brought it in.
  const runtime = modules.filter(({ path }) => path.includes('compiler-runtime'));
  const asking = modules.filter(({ text }) => /['"]react\/compiler-runtime['"]/.test(text));
  assert(
    own.length > 0 && runtime.length > 0 && asking.length === 0,
    'React Compiler did not run.',
  );

  const events = own.flatMap(compilerEvents);
  const compiled = events.filter(({ kind }) => kind === 'CompileSuccess');
  const skipped = events.filter(({ kind }) => kind !== 'CompileSuccess');
  console.log(`React Compiler: ${compiled.length} functions compiled, ${skipped.length} skipped`);
  for (const { kind, path, fnLoc, detail } of skipped) {
    const optedOut = kind === 'CompileSkip';
    console.log(
      `  ${path}:${fnLoc?.start.line} ${optedOut ? 'opts out' : (detail?.reason ?? kind)}`,
    );
    if (!optedOut) process.exitCode = 1;
  }
}

const { android } = readJson('metadata.json').fileMetadata;
const { sources, sourcesContent } = readJson(`${android.bundle}.map`);
checkSizes(android);
checkCompiler(sources.map((path, index) => ({ path, text: sourcesContent[index] ?? '' })));
