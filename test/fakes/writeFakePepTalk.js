const SENTENCES = {
  en: {
    upcoming: (name) => `${name} is coming up, so keep practice short and familiar.`,
    started: (name) => `${name} is here, and the work is done.`,
    highestBreak: (points) => `You made a break of ${points} recently, one shot at a time.`,
    noBreak: 'Trust the shots you have practised.',
    unsettled: 'Nerves mean that it matters. Breathe out slowly before you get down.',
    settled: 'Take your time at the table.',
    goals: {
      beginner: 'Your one goal: keep your head still until the ball stops.',
      club: 'Your one goal: choose the shot standing up, then commit to it.',
      advanced: 'Your one goal: win the safety exchange before you attack.',
    },
    label: '(Fake coach: no AI model is configured.)',
  },
  pl: {
    upcoming: (name) => `${name} już niedługo, więc trenuj krótko i to, co dobrze znasz.`,
    started: (name) => `${name} właśnie trwa, a cała praca jest już za Tobą.`,
    highestBreak: (points) => `Masz na koncie świeży brejk ${points}, zbudowany bila po bili.`,
    noBreak: 'Zaufaj przećwiczonym uderzeniom.',
    unsettled: 'Nerwy znaczą, że Ci zależy. Przed złożeniem się zrób powolny wydech.',
    settled: 'Nie spiesz się przy stole.',
    goals: {
      beginner: 'Jeden cel: nie ruszaj głową, dopóki bila się nie zatrzyma.',
      club: 'Jeden cel: wybierz zagranie na stojąco i trzymaj się go.',
      advanced: 'Jeden cel: wygraj wymianę odstawnych, zanim zaatakujesz.',
    },
    label: '(Atrapa trenera: nie skonfigurowano modelu AI.)',
  },
};

/** A rule-based fake of `model.writePepTalk`. Its last line says that it is a fake. */
export async function writeFakePepTalk({ language, level, tournament, recentBests, lastCheckIn }) {
  const sentences = SENTENCES[language];
  const { highestBreak } = recentBests;
  const isUnsettled =
    lastCheckIn !== null && (lastCheckIn.mood === 'nervous' || lastCheckIn.score < 5);
  const opening = sentences[tournament.daysUntilStart > 0 ? 'upcoming' : 'started'](
    tournament.name,
  );
  const evidence = highestBreak === null ? sentences.noBreak : sentences.highestBreak(highestBreak);
  const advice = isUnsettled ? sentences.unsettled : sentences.settled;
  const paragraphs = [`${opening} ${evidence}`, `${advice} ${sentences.goals[level]}`];
  return [...paragraphs, sentences.label].join('\n\n');
}
