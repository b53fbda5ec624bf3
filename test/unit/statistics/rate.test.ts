import { formatRate } from '../../../src/domain/rate';

test.each([
    [0, 218, '0%'],
    [1, 218, '<1%'],
    [2, 218, '1%'],
    [217, 218, '>99%'],
    [218, 218, '100%'],
    [0, 0, '–'],
])('%i of %i is printed as %s', (count, total, expectedText) => {
    expect(formatRate({ count, total })).toBe(expectedText);
});
