import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { createOutputDirectory, PROJECT_ROOT, runCommand, runReactNative } from './commands.js';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORY,
    'hermesc',
);
const HERMESC_SKIP_REASON =
    process.platform === 'linux' && process.arch !== 'x64' && 'On Linux, hermesc is published for x64 only';

/** Bundles with the options of a Gradle or Xcode release build. Returns {bundlePath, sources}. */
const buildBundle = async (platform, entryFile) => {
    const directory = await createOutputDirectory(`${platform}-${path.parse(entryFile).name}`);
    const bundlePath = path.join(directory, 'main.jsbundle');
    const sourceMapPath = `${bundlePath}.map`;
    await runReactNative('bundle', {
        platform,
        dev: false,
        minify: false,
        'entry-file': entryFile,
        'bundle-output': bundlePath,
        'sourcemap-output': sourceMapPath,
        'assets-dest': directory,
    });
    const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    return { bundlePath, sources: sources.map(source => path.relative(PROJECT_ROOT, source)) };
};

const listDevelopmentSources = sources => sources.filter(source => /^(dev|test)\//.test(source));

describe('release bundles', { concurrency: true }, () => {
    const bundles = {};

    // Metro uses every core and hermesc only one, so only the compilations run concurrently.
    before(async () => {
        for (const platform of PLATFORMS) {
            bundles[platform] = await buildBundle(platform, 'index.js');
        }
    });

    for (const platform of PLATFORMS) {
        test(`${platform} contains the app and its device adapters`, () => {
            assert.ok(bundles[platform].sources.includes('src/App.js'));
            assert.ok(bundles[platform].sources.includes('src/device/index.js'));
        });

        test(`${platform} contains nothing from dev/ or test/`, () => {
            assert.deepEqual(listDevelopmentSources(bundles[platform].sources), []);
        });

        test(
            `${platform} compiles to less than 7 MB of bytecode`,
            { skip: HERMESC_SKIP_REASON },
            async context => {
                const { bundlePath } = bundles[platform];
                const bytecodePath = `${bundlePath}.hbc`;
                await runCommand(HERMESC_PATH, [
                    '-w',
                    '-O',
                    '-emit-binary',
                    '-output-source-map',
                    `-out=${bytecodePath}`,
                    bundlePath,
                ]);
                const { size } = await stat(bytecodePath);
                context.diagnostic(`${platform} bytecode: ${size} bytes`);
                assert.ok(
                    size < MAX_BYTECODE_BYTES,
                    `Bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES} bytes`,
                );
            },
        );
    }
});

test('the debug entry resolves, and adds only the socket push gateway', async () => {
    const { sources } = await buildBundle('android', 'dev/phone.js');
    assert.deepEqual(listDevelopmentSources(sources), ['dev/phone.js', 'dev/SocketPushGateway.js']);
});
