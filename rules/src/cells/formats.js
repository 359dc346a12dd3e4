/**
 * Returns {format, isAssumed} for a column: the first of `formats` in which `parseCell(cell, format)` reads
 * the most `cells`. It is assumed when another format reads as many cells and gives other values.
 */
export const detectFormat = (cells, formats, parseCell) => {
    const distinctCells = [...new Set(cells)];
    const readings = formats.map(format => {
        const values = distinctCells.map(cell => parseCell(cell, format));
        return { format, values, readCount: values.filter(value => value !== null).length };
    });
    const maxReadCount = Math.max(...readings.map(({ readCount }) => readCount));
    const [best, ...alternatives] = readings.filter(({ readCount }) => readCount === maxReadCount);
    return {
        format: best.format,
        isAssumed: alternatives.some(({ values }) =>
            values.some((value, index) => value !== best.values[index]),
        ),
    };
};
