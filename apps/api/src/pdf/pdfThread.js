// The thread's entry when the server runs from its sources. The bundle has documents.ts under this name.
import { fileURLToPath } from 'node:url';
import { register } from 'tsx/esm/api';

register({ tsconfig: fileURLToPath(new URL('../../tsconfig.json', import.meta.url)) });
export default (await import('./documents.ts')).default;
