import * as fc from 'fast-check';
import Papa from 'papaparse';

import { listIgnoredHeaders, parseTournamentRows } from './parseTournamentRows.js';

const CELLS = {
  name: 'Łódź Open',
  country: 'PL',
  city: 'Łódź',
  venue: 'Klub Kreda',
  'start date': '2026-11-14',
  'end date': '2026-11-15',
  format: 'Best of 5',
  level: 'club',
  'entry fee': '80 zł',
  link: 'https://example.org/open',
};
const TOURNAMENT = {
  name: 'Łódź Open',
  country: 'PL',
  city: 'Łódź',
  venue: 'Klub Kreda',
  startDate: '2026-11-14',
  endDate: '2026-11-15',
  format: 'Best of 5',
  level: 'club',
  entryFeeText: '80 zł',
  infoUrl: 'https://example.org/open',
};

/** Returns tab-separated text with one row for each set of overrides of CELLS. */
function createText(...rows) {
  const cellRows = rows.map((overrides) => Object.values({ ...CELLS, ...overrides }));
  return [Object.keys(CELLS), ...cellRows].map((cells) => cells.join('\t')).join('\n');
}

const createNumberedRows = (count) =>
  Array.from({ length: count }, (_, i) => ({ name: `Cup ${i}` }));

const TEXT = createText({});
const [HEADER, ROW] = TEXT.split('\n');
const POLISH_HEADER =
  'NAZWA;Kraj;Miejscowość;Miejsce;Data rozpoczecia;Data zakończenia;System gry;Poziom;Wpisowe (zł);Strona WWW';

describe('table layout', () => {
  test.each([
    ['tabs', TEXT],
    ['commas', TEXT.replaceAll('\t', ',')],
    ['semicolons after a "sep=" line', `sep=;\n${TEXT.replaceAll('\t', ';')}`],
    ['quoted cells with spaces between', TEXT.replace(/[^\t\n]+/g, '"$&"').replaceAll('\t', ', ')],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['non-breaking spaces', TEXT.replaceAll(' ', '\u00a0')],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['a title with other delimiters', `Season 2026, autumn; "final"\n\n${TEXT}`],
    ['empty rows', `\n${HEADER}\n\t\t\n  \n${ROW}\n\n`],
    ['a code fence', `\`\`\`tsv\n${TEXT}\n\`\`\``],
    ['Polish headers', `${POLISH_HEADER}\n${ROW.replaceAll('\t', ';')}`],
    ['reversed columns', [HEADER, ROW].map((line) => line.split('\t').reverse().join()).join('\n')],
    ['an unknown column', `Notes\t${HEADER}\nCall the club\t${ROW}`],
    ['the same table pasted twice', `${TEXT}\n${TEXT}`],
  ])('reads %s', (_, text) => {
    expect(parseTournamentRows(text)).toEqual({ tournaments: [TOURNAMENT], errors: [] });
  });

  test('lists the headers that it does not read', () => {
    expect(listIgnoredHeaders(TEXT.replace('end date', 'end dat'))).toEqual(['end dat']);
  });

  test.each([
    ['empty text', '', { row: 1, reason: 'missing-header' }],
    ['rows without a header', ROW, { row: 1, reason: 'missing-header' }],
    ['a header without rows', HEADER, { row: 1, reason: 'no-rows' }],
    ['a missing column', TEXT.replace('level', ''), { column: 'level', reason: 'missing-column' }],
    [
      'two city columns',
      TEXT.replace('venue', 'town'),
      { column: 'city', reason: 'repeated-column' },
    ],
    [
      'a column marked month-first',
      TEXT.replace('start date', 'start date (MM/DD/YYYY)'),
      { column: 'startDate', reason: 'missing-column' },
    ],
    ['an unclosed quote', createText({}, { name: '"Cup' }), { row: 3, reason: 'unclosed-quote' }],
    [
      'an unquoted comma that shifts the cells',
      createText({ format: 'Groups, then knockout', link: '' }).replaceAll('\t', ','),
      { row: 2, reason: 'extra-cells' },
    ],
    ['501 rows', createText(...createNumberedRows(501)), { row: 502, reason: 'too-many-rows' }],
    ['over 500,000 characters', TEXT.repeat(6000), { reason: 'text-too-long' }],
  ])('refuses %s', (_, text, error) => {
    expect(parseTournamentRows(text)).toMatchObject({ tournaments: [], errors: [error] });
  });

  test('reads 500 rows', () => {
    const { tournaments } = parseTournamentRows(createText(...createNumberedRows(500)));

    expect(tournaments).toHaveLength(500);
  });
});

describe('cells', () => {
  test.each([
    [{ country: ' polska ' }, { country: 'PL' }],
    [{ country: 'U.K.' }, { country: 'UK' }],
    [{ country: 'Northern Ireland' }, { country: 'UK' }],
    [{ country: 'Wielka Brytania' }, { country: 'UK' }],
    [{ level: 'Początkujący' }, { level: 'beginner' }],
    [{ level: 'OPEN' }, { level: 'open' }],
    [{ link: 'www.example.org/a?b=1' }, { infoUrl: 'https://www.example.org/a?b=1' }],
    [{ link: 'HTTP://example.org/A' }, { infoUrl: 'http://example.org/A' }],
    [{ link: 'brak' }, { infoUrl: '' }],
    [{ 'end date': '' }, { endDate: '2026-11-14' }],
    [{ 'end date': '–' }, { endDate: '2026-11-14' }],
    [{ 'start date': '03/04/2026' }, { startDate: '2026-04-03' }],
    [{ 'start date': '14-15.11.2026', 'end date': '' }, {}],
    [{ name: '"Złoty Kij" 2026' }, { name: '"Złoty Kij" 2026' }],
    [{ format: '"Groups\nthen knockout"' }, { format: 'Groups then knockout' }],
  ])('reads %j as %j', (cells, fields) => {
    expect(parseTournamentRows(createText(cells))).toEqual({
      tournaments: [{ ...TOURNAMENT, ...fields }],
      errors: [],
    });
  });

  test.each([
    [{ name: '' }, 'name', 'missing-value'],
    [{ name: 'x'.repeat(81) }, 'name', 'too-long'],
    [{ name: '\ufffd\ufffdd\ufffd Open' }, 'name', 'damaged-text'],
    [{ venue: '#REF!' }, 'venue', 'damaged-text'],
    [{ city: 'Ł' }, 'city', 'too-short'],
    [{ country: 'Ireland' }, 'country', 'unknown-country'],
    [{ level: '' }, 'level', 'missing-value'],
    [{ level: 'constructor' }, 'level', 'unknown-level'],
    [{ link: 'javascript:alert(1)' }, 'infoUrl', 'invalid-link'],
    [{ link: 'entries@example.org' }, 'infoUrl', 'invalid-link'],
    [{ link: 'regulamin.pdf' }, 'infoUrl', 'invalid-link'],
    [{ 'start date': '' }, 'startDate', 'missing-value'],
    [{ 'end date': 'TBC' }, 'endDate', 'invalid-date'],
    [{ 'end date': '2026-11-13' }, 'endDate', 'end-before-start'],
    [{ 'start date': '14-16.11.2026' }, 'endDate', 'conflicting-dates'],
  ])('refuses %j in %s as %s', (cells, column, reason) => {
    expect(parseTournamentRows(createText(cells))).toMatchObject({
      tournaments: [],
      errors: [{ row: 2, column, reason }],
    });
  });
});

describe('rows', () => {
  test('keeps the valid rows beside an invalid one', () => {
    expect(parseTournamentRows(createText({ level: 'pro' }, {})).tournaments).toEqual([TOURNAMENT]);
  });

  test('counts title and empty rows in the row of an error', () => {
    const { errors } = parseTournamentRows(`Season\n\n${createText({ 'start date': 'soon' })}`);

    expect(errors[0].message).toBe(
      'Row 4, column "start date": expected an ISO or day-first date, received "soon"',
    );
  });

  test('refuses a date valid in either order when another row is month-first', () => {
    const text = createText({ 'start date': '03/04/2026' }, { 'start date': '03/25/2026' });

    expect(parseTournamentRows(text).errors).toMatchObject([
      { row: 2, reason: 'ambiguous-date' },
      { row: 3, reason: 'month-first-date' },
    ]);
  });

  test('reports a repeated tournament whose details differ', () => {
    const { errors } = parseTournamentRows(createText({}, { city: 'lodz', level: 'open' }));

    expect(errors).toMatchObject([{ row: 3, reason: 'repeated-row', firstRow: 2 }]);
  });

  test('returns the text of any cell that a CSV writer has quoted', () => {
    const cellArbitrary = fc
      .string({ unit: fc.constantFrom(...'ał1 ,;"\'='), minLength: 1, maxLength: 12 })
      .map((text) => text.replace(/ +/g, ' ').trim())
      .filter(Boolean);
    const delimiterArbitrary = fc.constantFrom('\t', ',', ';');
    fc.assert(
      fc.property(cellArbitrary, cellArbitrary, delimiterArbitrary, (name, venue, delimiter) => {
        const text = Papa.unparse([{ ...CELLS, name, venue }], { delimiter });

        expect(parseTournamentRows(text).tournaments).toEqual([{ ...TOURNAMENT, name, venue }]);
      }),
      { seed: 147, numRuns: 1000 },
    );
  });
});
