import {
  createThreadTitle,
  getCoachMessageId,
  getInjuryNoticeSuffix,
  getToday,
  isAboutInjury,
} from '@baulkline/domain';

import { writeFakeCoachReply } from '../../test/fakes/streamFakeCoachReply.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const SAMPLE_THREADS = {
  en: [
    {
      topic: 'technique',
      questions: ['Why do I keep missing long pots to the left?', 'And with the rest?'],
    },
    { topic: 'tactics', questions: ['When is safety the better shot?'] },
    { topic: 'matchprep', questions: ['How do I prepare for my first best-of-seven?'] },
    { topic: 'general', questions: ['My lower back aches after an hour at the table'] },
  ],
  pl: [
    {
      topic: 'technique',
      questions: ['Dlaczego długie wbicia uciekają mi w lewo?', 'A z krzyżaka?'],
    },
    { topic: 'tactics', questions: ['Kiedy lepiej zagrać odstawną?'] },
    { topic: 'matchprep', questions: ['Jak przygotować się do pierwszego turnieju?'] },
    { topic: 'general', questions: ['Po godzinie gry bolą mnie plecy'] },
  ],
};

/** Returns the `{ path, data }` documents of one thread, with the fake coach's replies. */
export function createThreadDocuments({ userId, key, questions, updatedAt, ...contextFields }) {
  const context = { topic: 'general', language: 'en', level: 'club', ...contextFields };
  const threadId = `${userId}-${key}`;
  const messages = questions.flatMap((text, index) => {
    const hasInjuryNotice = isAboutInjury(text);
    const body = writeFakeCoachReply({ context, messages: [{ role: 'user', text }] });
    const suffix = hasInjuryNotice ? getInjuryNoticeSuffix(context.language) : '';
    const messageId = `${key}-${index}`;
    return [
      { messageId, role: 'user', text },
      { messageId, role: 'assistant', text: body + suffix, hasInjuryNotice },
    ];
  });
  const title = createThreadTitle(questions[0]);
  return [
    { path: `coachThreads/${threadId}`, data: { userId, title, topic: context.topic, updatedAt } },
    ...messages.map(({ messageId, ...message }, index) => ({
      path: `coachMessages/${getCoachMessageId(userId, messageId, message.role)}`,
      data: { ...message, userId, threadId, createdAt: updatedAt - (messages.length - 1 - index) },
    })),
  ];
}

/** Returns the `aiUsage` document of a player who has sent `count` messages on this local day. */
export function createUsageDocument({
  userId,
  count,
  resetsAt = new Date().setHours(24, 0, 0, 0),
}) {
  const data = { userId, day: getToday(), resetsAt, count, planCount: 0, pepTalkCount: 0 };
  return { path: `aiUsage/${userId}`, data };
}

/** Returns `{ path, data }` documents: four threads from the last ten days, and today's usage. */
export function createSampleConversations({ userId, language = 'en', recentStats = null }) {
  const threadDocuments = SAMPLE_THREADS[language].flatMap((thread, index) => {
    const updatedAt = Date.now() - (1 + index * 3) * DAY_MS;
    const key = `sample-${index}`;
    return createThreadDocuments({ ...thread, userId, key, updatedAt, language, recentStats });
  });
  return [...threadDocuments, createUsageDocument({ userId, count: 0 })];
}
