import { MAX_AMOUNT } from '@rekan/rules/limits';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { listNestedValues, replaceValue } from './routeCalls.js';

export const SEED = Number(process.env.FUZZ_SEED ?? 20270111);
export const RUNS_PER_EXAMPLE = Number(process.env.FUZZ_RUNS ?? 15);

// The extremes of each format. Most pass validation, so they reach the handler and the database.
const FORMATTED_TEXTS = [
    [
        /^\d{4}-\d\d-\d\d$/,
        ['2000-01-01', '2100-12-31', '2028-02-29', '2027-02-29', '2026-01-01', '0000-00-00'],
    ],
    [/^\d{4}-\d\d$/, ['2000-01', '2100-12', '2026-12', '2027-13']],
    [/^\d\d-\d\d$/, ['02-29', '02-30', '12-31']],
    [/^\d\d:\d\d$/, ['00:00', '23:59', '24:00', '08:00', '17:00']],
    [
        /^\d{4}-.*T/,
        [
            '2000-01-01T00:00:00+23:59',
            '2100-12-31T23:59:59.9999999-23:59',
            '2027-01-08T23:59:60Z',
            '2027-01-08T01:00Z',
        ],
    ],
    [/^Asia\//, ['Pacific/Kiritimati', 'Etc/GMT+12', 'Australia/Lord_Howe', 'asia/jakarta', '+07:00']],
    [/@/, [' A@EXAMPLE.COM ', `${'a'.repeat(242)}@example.com`, "o'neil+hr@example.com"]],
];

const TEXTS = [
    ...[
        '',
        ' ',
        'a\0b',
        '\ud800',
        '\r\n\t.',
        '\u202eabc',
        '😀'.repeat(100),
        'İ'.repeat(200),
        'x'.repeat(2001),
    ],
    ...["'; --", '%_\\', '? :name $1', '{name}', '$&', '__proto__', 'constructor', 'null', 'true', 'all'],
];
const NUMBERS = [0, -1, 0.5, 0.01, 0.001, 5e-324, 366, 2000, 2100, 2 ** 31, 2 ** 53, 1e308, MAX_AMOUNT];
const STRUCTURES = [
    undefined,
    null,
    true,
    false,
    [],
    {},
    [null],
    [[]],
    [{}],
    ['a', 'b'],
    { length: 1 },
    { toString: 1, valueOf: 1 },
];

export const EDGE_VALUES = [
    ...STRUCTURES,
    ...NUMBERS,
    ...TEXTS,
    ...FORMATTED_TEXTS.flatMap(([, texts]) => texts),
];

const anyValue = fc.oneof(
    fc.constantFrom(...EDGE_VALUES),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const createSimilarValueArbitrary = (value, ids) => {
    if (ids.includes(value)) {
        return fc.constantFrom(...ids, value.toUpperCase());
    }
    if (Array.isArray(value)) {
        return fc.constantFrom([], [...value, ...value], Array(50).fill(value[0]));
    }
    if (Buffer.isBuffer(value)) {
        return fc
            .tuple(fc.nat(value.length), fc.uint8Array())
            .map(([length, suffix]) => Buffer.concat([value.subarray(0, length), suffix]));
    }
    if (typeof value === 'string') {
        const [, texts = TEXTS] = FORMATTED_TEXTS.find(([pattern]) => pattern.test(value)) ?? [];
        return fc.constantFrom(...texts);
    }
    return fc.constantFrom(...(typeof value === 'number' ? NUMBERS : EDGE_VALUES));
};

const createCursorArbitrary = ids =>
    fc
        .tuple(fc.constantFrom(...EDGE_VALUES), fc.constantFrom([], [ids[0]], [-1]))
        .map(([firstKey, otherKeys]) =>
            Buffer.from(JSON.stringify([firstKey, ...otherKeys])).toString('base64url'),
        );

/** Returns one {path, value} for each value in `example`, and for each other input that `route` reads. */
export const listInputs = (route, { caller, ...example }) => {
    const listDeclaredPaths = part => Object.keys(route.input[part]?.shape ?? {}).map(name => [part, name]);
    const declaredPaths = [
        ...['query', 'headers', 'body'].flatMap(listDeclaredPaths),
        ['headers', 'Accept-Language'],
        ['headers', route.idempotent ? 'Idempotency-Key' : 'Authorization'],
    ];
    const exampleInputs = listNestedValues(example).filter(
        ({ path }) => path.length > 1 || path[0] === 'body' || path[0] === 'file',
    );
    return uniqBy([...exampleInputs, ...declaredPaths.map(path => ({ path }))], ({ path }) =>
        path.join().toLowerCase(),
    );
};

/** Returns an arbitrary of calls that differ from the valid `example` in one input. `ids` are existing ids. */
export const createMutationArbitrary = (route, example, ids) => {
    const mutations = listInputs(route, example).map(({ path, value }) => {
        const plausibleValue =
            path.at(-1) === 'cursor' ? createCursorArbitrary(ids) : createSimilarValueArbitrary(value, ids);
        const replacement = fc.oneof({ arbitrary: plausibleValue, weight: 2 }, anyValue);
        return replacement.map(newValue => replaceValue(example, path, newValue));
    });
    return fc.noBias(fc.oneof(...mutations));
};
