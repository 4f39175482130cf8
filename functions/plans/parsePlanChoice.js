import { createTextSchema, MAX_NAME_LENGTH } from '@baulkline/domain';
import * as v from 'valibot';

const titleSchema = v.pipe(
  v.string(),
  v.transform((title) => title.replace(/\s+/g, ' ')),
  createTextSchema(1, MAX_NAME_LENGTH),
);

const choiceSchema = v.pipe(
  v.string(),
  // Models often wrap JSON in a code fence or a sentence.
  v.transform((text) => text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)),
  v.parseJson(),
  v.object({
    title: titleSchema,
    sessions: v.array(v.object({ title: titleSchema, drillIds: v.array(v.string()) })),
  }),
);

function listDrillErrors(drillIds, groups) {
  const offeredIds = groups.flatMap((group) => group.drillIds);
  const unknownErrors = drillIds
    .filter((id) => !offeredIds.includes(id))
    .map((id) => `${JSON.stringify(id)} is not offered for this session`);
  const duplicateErrors = drillIds
    .filter((id, index) => drillIds.indexOf(id) !== index)
    .map((id) => `${JSON.stringify(id)} appears more than once`);
  const countErrors = groups.flatMap((group) => {
    const count = drillIds.filter((id) => group.drillIds.includes(id)).length;
    return count === group.count
      ? []
      : [`expected exactly ${group.count} of [${group.drillIds.join(', ')}], received ${count}`];
  });
  return [...unknownErrors, ...duplicateErrors, ...countErrors];
}

function listSessionErrors(sessions, sessionTasks) {
  if (sessions.length !== sessionTasks.length) {
    return [`sessions: expected exactly ${sessionTasks.length}, received ${sessions.length}`];
  }
  return sessions.flatMap(({ drillIds }, index) =>
    listDrillErrors(drillIds, sessionTasks[index].groups).map(
      (message) => `sessions.${index}.drillIds: ${message}`,
    ),
  );
}

/**
 * Checks the model's `text` against the `sessions` of its task. Returns `{ choice, errors }`, where
 * `choice` is usable only if `errors` is empty. Other fields, such as minutes, are dropped.
 */
export function parsePlanChoice(text, sessionTasks) {
  const { success, output, issues } = v.safeParse(choiceSchema, text);
  const errors = success
    ? listSessionErrors(output.sessions, sessionTasks)
    : issues.map((issue) => `${v.getDotPath(issue) ?? 'answer'}: ${issue.message}`);
  return { choice: output, errors };
}
