const SEPARATOR = '\n\n';

export const INJURY_NOTICES = {
  en: 'Please see a professional, such as a doctor or physiotherapist, about any pain or injury, and stop playing if it hurts.',
  pl: 'Ból lub kontuzję skonsultuj ze specjalistą, na przykład z lekarzem lub fizjoterapeutą, i przerwij grę, jeśli boli.',
};

/** Returns the text that the server appends to a reply about pain or injury. */
export function getInjuryNoticeSuffix(language) {
  return SEPARATOR + INJURY_NOTICES[language];
}

/** Splits a stored reply into the model's `body` and the server's `notice`, which may be null. */
export function splitInjuryNotice({ text, hasInjuryNotice }) {
  const index = hasInjuryNotice ? text.lastIndexOf(SEPARATOR) : -1;
  return index === -1
    ? { body: text, notice: null }
    : { body: text.slice(0, index), notice: text.slice(index + SEPARATOR.length) };
}
