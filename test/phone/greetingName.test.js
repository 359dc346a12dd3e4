import { getGreetingName } from '../../src/utils/text';

test.each([
    ['Eka Lestari', 'Eka'],
    ['Sutrisno, S.E.', 'Sutrisno'],
    ['M. Rizki Pratama', 'M. Rizki'],
    ['Moch. Arif Budiman', 'Moch. Arif'],
    ['I Made Wirawan', 'I Made'],
    ['Li', 'Li'],
])('%s is greeted as %s', (name, expectedName) => {
    expect(getGreetingName(name)).toBe(expectedName);
});
