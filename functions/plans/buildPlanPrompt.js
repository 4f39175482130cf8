const LANGUAGE_NAMES = { en: 'British English', pl: 'Polish' };

function createObjectSchema(properties) {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

function createResponseFormat(drills) {
  const title = { type: 'string' };
  const drillIds = { type: 'array', items: { type: 'string', enum: drills.map(({ id }) => id) } };
  const sessions = { type: 'array', items: createObjectSchema({ drillIds, title }) };
  const schema = createObjectSchema({ sessions, title });
  return { type: 'json_schema', json_schema: { name: 'practice_plan', strict: true, schema } };
}

function writeInstructions(language) {
  return `You are a snooker coach who chooses drills for a player's practice sessions.
- For each session, take exactly the stated number of drill ids from each of its lists, and no other ids. Never use an id twice in one session.
- Prefer a drill that follows a mastered one, then drills with a low recent success rate. Vary the drills between sessions.
- Put each session's ids in playing order, with the simplest drill first as a warm-up.
- Give each session, and the whole plan, a title of two to five words in ${LANGUAGE_NAMES[language]}. Sessions repeat, so a title names no day, week or number.
Answer with JSON only: {"sessions": [{"drillIds": ["..."], "title": "..."}], "title": "..."}`;
}

function describeDrill({ id, name, category, level, recentPercentage, isPromotion }) {
  const facts = [
    category,
    level,
    recentPercentage === null ? 'no recent results' : `recent success ${recentPercentage}%`,
    ...(isPromotion ? ['follows a mastered drill'] : []),
  ];
  return `- ${id}: ${name} (${facts.join(', ')})`;
}

function describeSession({ groups }, index) {
  const lists = groups.map(({ count, drillIds }) => `${count} from [${drillIds.join(', ')}]`);
  return `- sessions.${index}: ${lists.join(' and ')}`;
}

function writeTask({ level, focus, hasTargetDate, drills, sessions }) {
  return [
    `Level: ${level}. Focus: ${focus.join(', ')}.`,
    ...(hasTargetDate ? ['The player is preparing for a match.'] : []),
    'Drills:',
    ...drills.map(describeDrill),
    `Number of sessions: ${sessions.length}.`,
    ...sessions.map(describeSession),
  ].join('\n');
}

function createCorrectionMessages({ previousAnswer, validationErrors }) {
  if (validationErrors.length === 0) {
    return [];
  }
  const content = ['Correct these errors and send the whole JSON again:', ...validationErrors];
  return [
    { role: 'assistant', content: previousAnswer },
    { role: 'user', content: content.join('\n- ') },
  ];
}

/**
 * `request` holds no text that the player typed:
 * - `level`, `focus`, `language` and `hasTargetDate`;
 * - `drills`, each `{ id, name, category, level, recentPercentage, isPromotion }`;
 * - `sessions`, each `{ groups: [{ count, drillIds }] }`: choose `count` of `drillIds`;
 * - `validationErrors` of `previousAnswer`, which are empty on the first call.
 */
export function buildPlanPrompt(request) {
  return {
    messages: [
      { role: 'system', content: writeInstructions(request.language) },
      { role: 'user', content: writeTask(request) },
      ...createCorrectionMessages(request),
    ],
    responseFormat: createResponseFormat(request.drills),
  };
}
