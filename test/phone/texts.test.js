import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { flattenObject, mapKeys, mapValues } from 'es-toolkit';
import * as en from '../../src/locales/en';
import * as id from '../../src/locales/id';
import { listScreenRoutes, ROLES } from '../screens/catalogue';

const readSources = directory =>
    readdirSync(directory, { recursive: true })
        .filter(path => path.endsWith('.js'))
        .map(path => readFileSync(join(directory, path), 'utf8'))
        .join('\n');

const listCaptures = (source, pattern) => [...source.matchAll(pattern)].map(match => match[1]);

// Indonesian has no singular form, so plural suffixes are compared as one key.
const flattenTexts = texts =>
    mapKeys(flattenObject({ ...texts }), (_text, key) => key.replace(/_(one|other)$/, ''));

const appSource = readSources(join(__dirname, '../../src'));
const englishTexts = flattenTexts(en);

test('both languages have the same texts with the same placeholders', () => {
    const listPlaceholders = text => listCaptures(text, /\{\{(\w+)/g).sort();
    expect(mapValues(flattenTexts(id), listPlaceholders)).toEqual(mapValues(englishTexts, listPlaceholders));
});

test('every text that the app names exists', () => {
    expect(listCaptures(appSource, /\bt\(\s*'([\w.]+)'/g).filter(key => !englishTexts[key])).toEqual([]);
});

test('every text is used', () => {
    const prefixes = [
        ...listCaptures(appSource, /`([\w.]+\.\w*)\$\{/g),
        ...listCaptures(appSource, /(?:textPrefix="|, t, ')([\w.]+)/g),
    ];
    const isUsed = key => appSource.includes(`'${key}'`) || prefixes.some(prefix => key.startsWith(prefix));
    expect(Object.keys(englishTexts).filter(key => !isUsed(key))).toEqual([]);
});

test('every audit action that the server names has a text', () => {
    const actions = listCaptures(
        readSources(join(__dirname, '../../server/src')),
        /addAuditEntry\('([\w.]+)'/g,
    );
    expect(actions.filter(action => !englishTexts[`audit.actions.${action}`])).toEqual([]);
});

test('every icon that the app names is in the icon font', () => {
    expect(listCaptures(appSource, /\bicon(?:="|: ')([\w-]+)/g).filter(name => !glyphMap[name])).toEqual([]);
});

test('the screenshot catalogue reaches every screen', () => {
    const reachedScreens = ROLES.flatMap(listScreenRoutes).map(({ name }) => name.split('/')[0]);
    const stackScreens = listCaptures(appSource, /(\w+): \{\s*component: \w+Screen/g);
    expect(stackScreens.filter(screen => !reachedScreens.includes(screen))).toEqual([]);
});
