import { findCatalogDrill } from './drillCatalog.js';
import { createLibraryDrillFields, resolveLibraryDrill } from './libraryDrill.js';

const catalogDrill = findCatalogDrill('soft-screw');
const savedRecord = { ...createLibraryDrillFields(catalogDrill, 'en'), id: 'user_soft-screw' };

test('a saved catalogue drill keeps the catalogue id', () => {
  expect(resolveLibraryDrill(savedRecord, 'en').id).toBe('soft-screw');
});

test('unedited text follows the language', () => {
  expect(resolveLibraryDrill(savedRecord, 'pl')).toMatchObject({
    name: 'Lekka cofka',
    description: catalogDrill.text.pl.setup,
  });
});

test('an edited name stays as typed while the description still follows the language', () => {
  expect(resolveLibraryDrill({ ...savedRecord, name: 'Tuesday screw' }, 'pl')).toMatchObject({
    name: 'Tuesday screw',
    description: catalogDrill.text.pl.setup,
  });
});

test('an edited targetAttempts replaces the catalogue value', () => {
  expect(resolveLibraryDrill({ ...savedRecord, targetAttempts: 7 }, 'en').targetAttempts).toBe(7);
});

test('stored balls replace the catalogue layout and its paths', () => {
  const drill = resolveLibraryDrill({ ...savedRecord, balls: 'white 600 1030' }, 'en');

  expect(drill.layout).toEqual({ balls: [{ color: 'white', x: 600, y: 1030 }] });
});

test('a drill without catalogId has the record id', () => {
  expect(resolveLibraryDrill({ ...savedRecord, catalogId: null, id: 'own' }, 'en').id).toBe('own');
});

test('a catalogId from a newer app version falls back to the stored text', () => {
  expect(resolveLibraryDrill({ ...savedRecord, catalogId: 'newer' }, 'pl')).toMatchObject({
    id: 'newer',
    name: 'Soft screw',
    layout: null,
  });
});
