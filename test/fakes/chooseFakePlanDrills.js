const PLAN_TITLES = { en: 'Practice plan (fake coach)', pl: 'Plan treningowy (atrapa trenera)' };

export async function chooseFakePlanDrills({ drills, sessionCount, language }) {
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const chosen = [0, 1].map((offset) => drills[(index + offset) % drills.length]);
    return { title: chosen[0].name, drillIds: chosen.map(({ id }) => id) };
  });
  return JSON.stringify({ title: PLAN_TITLES[language], sessions });
}
