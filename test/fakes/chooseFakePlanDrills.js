const PLAN_TITLES = { en: 'Practice plan (fake coach)', pl: 'Plan treningowy (atrapa trenera)' };

/** Takes the offered drills in rotation, and titles a session after its first drill. */
export async function chooseFakePlanDrills({ drills, sessions, language }) {
  const chosenSessions = sessions.map(({ groups }, sessionIndex) => {
    const drillIds = groups.flatMap((group) =>
      Array.from(
        { length: group.count },
        (_, offset) => group.drillIds[(sessionIndex + offset) % group.drillIds.length],
      ),
    );
    return { title: drills.find(({ id }) => id === drillIds[0]).name, drillIds };
  });
  return JSON.stringify({ title: PLAN_TITLES[language], sessions: chosenSessions });
}
