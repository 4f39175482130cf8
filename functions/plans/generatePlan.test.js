import { addCalendarDays } from '@baulkline/domain';

import { readDocument } from '../../dev/emulatorAdmin.js';
import { chooseFakePlanDrills } from '../../test/fakes/chooseFakePlanDrills.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestFunctions } from '../../test/support/createTestFunctions.js';

import { buildPlanPrompt } from './buildPlanPrompt.js';

// 00:30 on 15 July in Warsaw.
const NOW_MS = Date.parse('2026-07-14T22:30:00Z');
const TODAY = '2026-07-15';
const REQUEST = {
  lengthDays: 14,
  sessionsPerWeek: 3,
  focus: ['potting'],
  language: 'en',
  timeZone: 'Europe/Warsaw',
};

async function generatePlan({ choosePlanDrills = chooseFakePlanDrills, account, data } = {}) {
  const callFunction = createTestFunctions({ model: { choosePlanDrills }, getNowMs: () => NOW_MS });
  return callFunction('generatePlan', {
    account: account ?? (await createTestAccount()),
    data: { ...REQUEST, ...data },
  });
}

/** Returns a model method that answers with the fake's choice after `modifyChoice`. */
function createModifiedModel(modifyChoice) {
  return async (request) => {
    const choice = JSON.parse(await chooseFakePlanDrills(request));
    modifyChoice(choice, request);
    return JSON.stringify(choice);
  };
}

test("starts on the player's local date", async () => {
  expect(await generatePlan()).toMatchObject({ startDate: TODAY, lengthDays: 14 });
});

test.each([{ lengthDays: 31 }, { lengthDays: 0 }, { sessionsPerWeek: 8 }, { focus: [] }])(
  'rejects %j',
  async (data) => {
    await expect(generatePlan({ data })).rejects.toMatchObject({ code: 'invalid-argument' });
  },
);

test('does not call the model without consent', async () => {
  const choosePlanDrills = jest.fn();
  const account = await createTestAccount({ profile: { aiConsentAt: null } });

  await expect(generatePlan({ account, choosePlanDrills })).rejects.toMatchObject({
    details: { reason: 'consent-required' },
  });
  expect(choosePlanDrills).not.toHaveBeenCalled();
});

describe.each([
  ['malformed JSON', async () => '{"title": "Plan", "sessions": [}', /answer: Invalid JSON/],
  ['no JSON', async () => 'Sorry, I cannot help.', /answer: Invalid JSON/],
  [
    'an unknown drill',
    createModifiedModel(({ sessions }) => sessions[0].drillIds.splice(0, 1, 'trick-shot')),
    /"trick-shot" is not offered/,
  ],
  [
    'a repeated drill',
    createModifiedModel(({ sessions: [{ drillIds }] }) => drillIds.splice(1, 1, drillIds[0])),
    /appears more than once/,
  ],
  [
    'more drills than the minutes allow',
    createModifiedModel((choice, { sessions }) => {
      choice.sessions[0].drillIds = sessions[0].groups.flatMap(({ drillIds }) => drillIds);
    }),
    /sessions.0.drillIds: expected exactly 3/,
  ],
  [
    'more sessions than the budget allows',
    createModifiedModel(({ sessions }) => sessions.push(sessions[0])),
    /sessions: expected exactly 5, received 6/,
  ],
  [
    'a title of 81 characters',
    createModifiedModel((choice) => Object.assign(choice, { title: 'x'.repeat(81) })),
    /title: Invalid length/,
  ],
])('model output with %s', (_, answerInvalidly, expectedError) => {
  test('is retried with the validation errors in the prompt', async () => {
    const choosePlanDrills = jest.fn(chooseFakePlanDrills).mockImplementationOnce(answerInvalidly);

    const plan = await generatePlan({ choosePlanDrills });

    const { messages } = buildPlanPrompt(choosePlanDrills.mock.calls[1][0]);
    expect(messages.at(-1).content).toMatch(expectedError);
    expect(plan.sessions).toHaveLength(6);
  });

  test('fails after the second call', async () => {
    const choosePlanDrills = jest.fn(answerInvalidly);

    await expect(generatePlan({ choosePlanDrills })).rejects.toMatchObject({
      details: { reason: 'invalid-plan' },
    });
    expect(choosePlanDrills).toHaveBeenCalledTimes(2);
  });
});

test('a failed generation does not count towards the daily limit', async () => {
  const account = await createTestAccount();

  await expect(generatePlan({ account, choosePlanDrills: async () => '' })).rejects.toThrow();

  expect(await readDocument(`aiUsage/${account.userId}`)).toMatchObject({ planCount: 0 });
});

test('ignores over-budget minutes from the model', async () => {
  const choosePlanDrills = createModifiedModel(({ sessions }) =>
    sessions.forEach((session) => Object.assign(session, { minutes: 600 })),
  );

  const { sessions } = await generatePlan({ choosePlanDrills });

  expect(sessions.map(({ minutes }) => minutes)).toEqual(Array(6).fill(80));
});

test('accepts JSON inside a code fence', async () => {
  const choosePlanDrills = async (request) =>
    `Here is the plan:\n\`\`\`json\n${await chooseFakePlanDrills(request)}\n\`\`\``;

  expect((await generatePlan({ choosePlanDrills })).sessions).toHaveLength(6);
});

test("keeps the model's order of drills", async () => {
  const account = await createTestAccount();
  const listFirstIds = ({ sessions }) => sessions[0].drills.map(({ catalogId }) => catalogId);
  const choosePlanDrills = createModifiedModel(({ sessions }) => sessions[0].drillIds.reverse());

  const reversedIds = listFirstIds(await generatePlan({ account, choosePlanDrills }));

  expect(reversedIds).toEqual(listFirstIds(await generatePlan({ account })).reverse());
});

describe('the recent rate of a drill', () => {
  const DRILL_ID = 'black-off-the-spot';

  /** Each of `history` is `{ daysAgo, successes, drillId?, isDeleted? }`, out of 20 attempts. */
  async function getRecentPercentage(history) {
    const createSession = (id, { daysAgo, successes, drillId = DRILL_ID }) => ({
      id,
      date: addCalendarDays(TODAY, -daysAgo),
      results: [{ drillId, name: 'Drill', category: 'potting', attempts: 20, successes }],
    });
    const createRecords = ({ userId }) => ({
      loggedSessions: history.map((entry, index) =>
        entry.isDeleted
          ? { id: `${userId}-${index}`, isDeleted: true }
          : createSession(`${userId}-${index}`, entry),
      ),
    });
    const choosePlanDrills = jest.fn(chooseFakePlanDrills);
    await generatePlan({ account: await createTestAccount({ createRecords }), choosePlanDrills });
    const [{ drills }] = choosePlanDrills.mock.calls[0];
    return drills.find(({ id }) => id === DRILL_ID).recentPercentage;
  }

  test('pools its latest five results', async () => {
    const history = [8, 8, 10, 12, 12, 0].map((successes, daysAgo) => ({ daysAgo, successes }));

    expect(await getRecentPercentage(history)).toBe(50);
  });

  test('skips deleted sessions', async () => {
    expect(await getRecentPercentage([{ isDeleted: true }, { daysAgo: 1, successes: 13 }])).toBe(
      65,
    );
  });

  test('skips sessions that are 90 days old', async () => {
    expect(await getRecentPercentage([{ daysAgo: 90, successes: 13 }])).toBeNull();
  });

  test('reads no more than 30 sessions', async () => {
    const newerSessions = Array(30).fill({ daysAgo: 1, successes: 10, drillId: 'stun' });

    expect(await getRecentPercentage([...newerSessions, { daysAgo: 2, successes: 13 }])).toBeNull();
  });
});
