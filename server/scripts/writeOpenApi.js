import { writeFileSync } from 'node:fs';
import { OPEN_API_FILE, renderOpenApi } from './openApi.js';

writeFileSync(OPEN_API_FILE, renderOpenApi());
