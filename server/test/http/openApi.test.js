import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OPEN_API_FILE, renderOpenApi } from '../../scripts/openApi.js';

test('docs/openapi.json matches the route declarations', () => {
    const isCurrent = readFileSync(OPEN_API_FILE, 'utf8') === renderOpenApi();
    assert.ok(isCurrent, 'docs/openapi.json is out of date: run "npm run openapi -w server"');
});
