import fc from 'fast-check';
import { splitCells } from './cells';
import { writeCsv } from './csv';
import { fileName } from './files';

const cellsOf = (text) => splitCells(text).map(({ cells }) => cells.join(' / '));

test.each([
  ['tabs, with commas in the cells', '1\tMill Rd, Sandy, OR\t8,5', ['1 / Mill Rd, Sandy, OR / 8,5']],
  ['semicolons, with decimal commas', '8,5;120,5\n9,1;80,2', ['8,5 / 120,5', '9,1 / 80,2']],
  [
    'commas, with a semicolon in a note',
    '1,8.5,120,80,Gravel; dusty',
    ['1 / 8.5 / 120 / 80 / Gravel; dusty'],
  ],
  ['a quoted cell after a space', '1, "Mill Rd, Sandy", 8.5', ['1 / Mill Rd, Sandy / 8.5']],
  ['bars and a rule', 'Leg | km\n--- | ---\n1 | 8', ['Leg / km', '1 / 8']],
  ['mixed line ends', 'a,1\r\nb,2\rc,3\n', ['a / 1', 'b / 2', 'c / 3']],
  ['a stray quotation mark', '1\t"The Wall\t8\n2\tMill\t9', ['1 / "The Wall / 8', '2 / Mill / 9']],
  ['no separator', 'Ana Kim\nDev Patel', ['Ana Kim', 'Dev Patel']],
])('splits %s', (_, text, expected) => expect(cellsOf(text)).toEqual(expected));

test('rows keep the numbers that a spreadsheet shows', () => {
  expect(splitCells('Title\n\n,,\n"two\nlines",b\nc,d').map(({ number }) => number)).toEqual([1, 4, 5]);
});

test('text is never written as a formula, and figures stay figures', () => {
  expect(writeCsv([['=1+1\nx', '@home', -80, null]])).toBe('\ufeff"\'=1+1\nx","\'@home",-80,\r\n');
});

test('what is written is read back', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aé1 ,;"=+-@\n'), minLength: 1 })
    .filter((cell) => cell === cell.trim());
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), (rows) => {
      const table = rows.map((cells, index) => [`${index}`, '8', '120', '80', '45', '7', '20', ...cells]);
      expect(splitCells(writeCsv(table)).map(({ cells }) => cells)).toEqual(table);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a title becomes a safe file name', () => {
  expect(fileName('../Vltava: běh 2027?', 'csv')).toBe('Vltava-běh-2027.csv');
  expect(fileName('🦉', 'pdf')).toBe('Legwork.pdf');
});
