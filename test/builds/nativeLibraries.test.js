import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createOutputDirectory, PROJECT_ROOT, runReactNative } from './commands.js';

const hasPodspec = name =>
    readdirSync(path.join(PROJECT_ROOT, 'node_modules', name)).some(file => file.endsWith('.podspec'));

const { dependencies } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'));
const nativeLibraries = Object.keys(dependencies).filter(name => name !== 'react-native' && hasPodspec(name));
const config = JSON.parse(await runReactNative('config'));

for (const platform of ['android', 'ios']) {
    test(`every native library is autolinked on ${platform}`, () => {
        const linkedLibraries = Object.values(config.dependencies)
            .filter(({ platforms }) => platforms[platform])
            .map(({ name }) => name);
        assert.deepEqual(linkedLibraries.toSorted(), nativeLibraries.toSorted());
    });
}

test('codegen generates the native interfaces for both platforms', async () => {
    const outputPath = await createOutputDirectory('codegen');
    await runReactNative('codegen', { platform: 'all', outputPath });
    const fileNames = readdirSync(outputPath, { recursive: true }).map(file => path.basename(file));
    assert.ok(fileNames.includes('NativeRNCGeolocationSpec.java'));
    assert.ok(fileNames.includes('RCTThirdPartyComponentsProvider.mm'));
});
