import { installCities } from './catalog/cities';
import { rebuildStaleIndex } from './catalog/refreshCatalog';
import { installVocabulary } from './search/vocabulary';
import type { Services } from './services';

/** Run in this order by every command, after the migrations. Servers may run them at the same time. */
export const startTasks: ((services: Services) => Promise<void>)[] = [
  installCities,
  installVocabulary,
  rebuildStaleIndex,
];
