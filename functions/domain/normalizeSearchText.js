/** Folds case, diacritics, hyphens and whitespace, so that "Łódź " equals "lodz". */
export function normalizeSearchText(text) {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      // NFD does not decompose U+0142, so it is mapped explicitly.
      .replace(/ł/g, 'l')
      .replace(/['’.]/g, '')
      .replace(/[\s\-\u2010-\u2015]+/g, ' ')
      .trim()
  );
}
