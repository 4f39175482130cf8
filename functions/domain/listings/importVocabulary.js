import { normalizeSearchText } from '../normalizeSearchText.js';

// The first word of each column is its documented English header.
const COLUMN_WORDS = {
  name: 'name, title, tournament, tournament name, event, event name, nazwa, nazwa turnieju, turniej',
  country: 'country, kraj, państwo',
  city: 'city, town, town or city, town/city, city/town, miasto, miejscowość',
  venue: 'venue, venue name, club, miejsce, miejsce rozgrywek, obiekt, klub, lokal',
  startDate:
    'start date, start, starts, date, dates, from, date from, first day, data rozpoczęcia, ' +
    'data początkowa, data początku, data startu, data od, data, termin, od, początek, ' +
    'rozpoczęcie, pierwszy dzień',
  endDate:
    'end date, end, ends, finish, finish date, to, date to, until, last day, data zakończenia, ' +
    'data końcowa, data końca, data do, do, koniec, zakończenie, ostatni dzień',
  format: 'format, formuła, system, system gry, system rozgrywek, format rozgrywek',
  level: 'level, entry level, standard, poziom, poziom zaawansowania',
  entryFeeText:
    'entry fee, entry fee text, fee, cost, price, wpisowe, opłata, opłata startowa, ' +
    'opłata wpisowa, koszt, cena',
  infoUrl:
    'link, url, info url, website, web, www, organiser’s link, organiser link, strona, ' +
    'strona www, adres www, link organizatora, odnośnik',
};

const COUNTRY_WORDS = {
  PL: 'pl, pol, poland, polska, rp',
  UK:
    'uk, gb, gbr, united kingdom, great britain, britain, england, eng, scotland, sco, wales, ' +
    'wal, northern ireland, n ireland, nir, wielka brytania, wlk brytania, ' +
    'zjednoczone królestwo, anglia, szkocja, walia, irlandia północna',
};

const LEVEL_WORDS = {
  beginner: 'beginner, beginners, novice, novices, początkujący, początkująca, dla początkujących',
  club: 'club, club level, club players, intermediate, klub, klubowy, klubowa, średniozaawansowany',
  advanced: 'advanced, zaawansowany, zaawansowana, zaawansowani, dla zaawansowanych',
  open:
    'open, open to all, all, all levels, any, any level, otwarty, otwarta, otwarte, ' +
    'dla wszystkich, wszyscy',
};

const MONTH_WORDS = {
  1: 'january, jan, styczeń, stycznia, sty, i',
  2: 'february, feb, luty, lutego, lut, ii',
  3: 'march, mar, marzec, marca, iii',
  4: 'april, apr, kwiecień, kwietnia, kwi, iv',
  5: 'may, maj, maja, v',
  6: 'june, jun, czerwiec, czerwca, cze, vi',
  7: 'july, jul, lipiec, lipca, lip, vii',
  8: 'august, aug, sierpień, sierpnia, sie, viii',
  9: 'september, sep, sept, wrzesień, września, wrz, ix',
  10: 'october, oct, październik, października, paź, x',
  11: 'november, nov, listopad, listopada, lis, xi',
  12: 'december, dec, grudzień, grudnia, gru, xii',
};

// Keyed by the value of Date's getDay().
const WEEKDAY_WORDS = {
  0: 'sunday, sun, niedziela, niedz, ndz, nd',
  1: 'monday, mon, poniedziałek, pon, pn',
  2: 'tuesday, tue, tues, wtorek, wt',
  3: 'wednesday, wed, środa, śr',
  4: 'thursday, thu, thur, thurs, czwartek, czw',
  5: 'friday, fri, piątek, pt',
  6: 'saturday, sat, sobota, sob, sb',
};

function toLookupKey(text) {
  return normalizeSearchText(text.normalize('NFKC')).replace(/[\s_/*:]/g, '');
}

/** Returns a function from any spelling of a word to its key in `wordsByValue`, or null. */
function createLookup(wordsByValue) {
  let valuesByWord = null;
  return (text) => {
    // Built on first use, to keep the work out of the app's launch.
    valuesByWord ??= new Map(
      Object.entries(wordsByValue).flatMap(([value, words]) =>
        words.split(', ').map((word) => [toLookupKey(word), value]),
      ),
    );
    return valuesByWord.get(toLookupKey(text)) ?? null;
  };
}

export const findColumn = createLookup(COLUMN_WORDS);
export const findCountry = createLookup(COUNTRY_WORDS);
export const findLevel = createLookup(LEVEL_WORDS);
export const findMonth = createLookup(MONTH_WORDS);
export const findWeekday = createLookup(WEEKDAY_WORDS);

export function getEnglishHeader(column) {
  return COLUMN_WORDS[column].split(', ')[0];
}
