import { filterDrills } from './filterDrills.js';

const CATEGORY_NAMES = { breakbuilding: 'Break building', longgame: 'Long game' };
const DRILLS = [
  {
    id: 'line',
    name: 'The line-up',
    description: 'Fifteen reds',
    category: 'breakbuilding',
    level: 'club',
  },
  { id: 'yellow', name: 'Długa żółta', description: '(a+b)', category: 'longgame' },
];

test.each([
  [{}, ['line', 'yellow']],
  [{ query: '   ' }, ['line', 'yellow']],
  [{ query: ' LINE  up ' }, ['line']],
  [{ query: 'lineup' }, ['line']],
  [{ query: 'zolta dluga' }, ['yellow']],
  [{ query: 'reds, fifteen' }, ['line']],
  [{ query: 'long game' }, ['yellow']],
  [{ query: '(a+' }, ['yellow']],
  [{ query: 'line zolta' }, []],
  [{ category: 'longgame' }, ['yellow']],
  [{ level: 'club' }, ['line']],
  [{ level: 'club', category: 'longgame' }, []],
])('filters %j match %j', (filters, expectedIds) => {
  const allFilters = { query: '', category: null, level: null, ...filters };

  expect(filterDrills(DRILLS, allFilters, CATEGORY_NAMES).map(({ id }) => id)).toEqual(expectedIds);
});
