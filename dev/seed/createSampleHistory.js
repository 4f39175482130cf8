import { addCalendarDays, DRILL_CATALOG, parseCalendarDate } from '@baulkline/domain';

const BASE_RATES = { potting: 0.6, cueball: 0.55, safety: 0.5, breakbuilding: 0.38, longgame: 0.3 };
const RATE_GAIN = 0.14;
const EVENING_MS = 19 * 60 * 60 * 1000;

/** A repeatable value from -1 to 1. */
function getNoise(index) {
  return Math.sin(index * 12.9898);
}

/** Returns logged sessions of four drills over the `dayCount` days before `today`, improving. */
export function createSampleHistory({ userId, today, sessionCount, dayCount }) {
  const drills = DRILL_CATALOG.filter((drill) => drill.level === 'club');
  return Array.from({ length: sessionCount }, (_, index) => {
    const progress = index / sessionCount;
    const date = addCalendarDays(
      today,
      -Math.ceil((1 - (index + 1) / sessionCount) * (dayCount - 1)) - 1,
    );
    const results = [0, 1, 2, 3].map((position) => {
      const drill = drills[(index + position * Math.floor(drills.length / 4)) % drills.length];
      const attempts = drill.category === 'breakbuilding' ? 6 : 20;
      const rate =
        BASE_RATES[drill.category] + RATE_GAIN * progress + 0.08 * getNoise(index * 4 + position);
      return {
        drillId: drill.id,
        name: drill.text.en.name,
        category: drill.category,
        attempts,
        successes: Math.round(attempts * rate),
      };
    });
    return {
      id: `${userId}-session-${index}`,
      date,
      minutes: 60 + 15 * (index % 3),
      results,
      highestBreak: index % 5 === 2 ? null : Math.round(22 + 18 * progress + 8 * getNoise(index)),
      confidence: Math.round(5.5 + 2 * progress + getNoise(index + 7)),
      notes: index % 4 === 0 ? 'Stayed down longer on the long pots. Still rushing the black.' : '',
      plannedSessionId: null,
      createdAt: parseCalendarDate(date).getTime() + EVENING_MS,
    };
  });
}
