import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluatePosition, measureDistance } from '../src/distance.js';

const OFFICE = { officeLat: 0, officeLng: 100, radiusM: 100 };
const METRES_PER_DEGREE = 111_195;

test('one degree of latitude is 111,195 m', () => {
    assert.equal(
        measureDistance({ latitude: -6, longitude: 106 }, { latitude: -7, longitude: 106 }),
        METRES_PER_DEGREE,
    );
});

for (const [distanceM, accuracyM, mocked, verdict] of [
    [100, 10, false, 'inside'],
    [101, 10, false, 'outside'],
    [500, 2000, false, 'coarse'],
    [20, 2000, false, 'coarse'],
    [5000, 2000, false, 'outside'],
    [0, 5, true, 'mocked'],
]) {
    test(`a ${mocked ? 'mocked ' : ''}position ${distanceM} m ±${accuracyM} m from the office is ${verdict}`, () => {
        const position = { latitude: distanceM / METRES_PER_DEGREE, longitude: 100, accuracyM, mocked };
        assert.deepEqual(evaluatePosition(position, OFFICE), { distanceM, verdict });
    });
}
