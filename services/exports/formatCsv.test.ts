import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv } from './formatCsv';

function parseFirstField(csv: string) {
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1]?.[0];
}

test('starts with a byte-order mark and ends each record with CRLF', () => {
  expect(formatCsv(['a', 'b'], [['Céladon', null]])).toBe('\uFEFFa,b\r\nCéladon,\r\n');
});

test('writes only the header if there are no rows', () => {
  expect(formatCsv(['a', 'b'], [])).toBe('\uFEFFa,b\r\n');
});

test('quotes commas, quotes and line breaks', () => {
  expect(formatCsv(['a'], [['x,y'], ['6" bowl'], ['x\ny']])).toBe(
    '\uFEFFa\r\n"x,y"\r\n"6"" bowl"\r\n"x\ny"\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', ' =1+1', '=1+1\nmug', '＝1+1'])(
  'keeps %j as text with a leading apostrophe',
  text => {
    expect(parseFirstField(formatCsv(['a'], [[text]]))).toBe(`'${text}`);
  },
);

test('any text that starts with a letter parses back unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a,";=\r\n é🏺') }), suffix => {
      const text = `a${suffix}`;
      expect(parseFirstField(formatCsv(['a', 'b'], [[text, 1]]))).toBe(text);
    }),
    { seed: 1 },
  );
});
