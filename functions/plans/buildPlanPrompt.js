const INSTRUCTIONS = `You plan snooker practice. For each of sessionCount sessions, choose one to
three drills from the list, suited to the level and the focus. Write titles in the given language.
Answer with JSON only: {"title": string, "sessions": [{"title": string, "drillIds": string[]}]}.
If validationErrors is not empty, correct them.`;

export function buildPlanPrompt(request) {
  return {
    messages: [
      { role: 'system', content: INSTRUCTIONS },
      { role: 'user', content: JSON.stringify(request) },
    ],
    responseFormat: { type: 'json_object' },
  };
}
