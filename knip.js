import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

export default {
  ignoreIssues: { '**/*.generated.ts': ['types'] },
  workspaces: {
    // The root's dependencies are what the server's bundle loads at run time.
    '.': { ignoreDependencies: [...Object.keys(dependencies), 'turbo'] },
    'apps/api': { entry: ['src/pdf/pdfThread.js'] },
    // The peers' own projects are installed and run outside the workspace.
    bench: { ignore: ['peers/{medusa,vendure}/**'], ignoreBinaries: ['pg_config'] },
    // Expo's preset loads it.
    'apps/mobile': {
      ignoreUnresolved: ['babel-jest'],
    },
  },
};
