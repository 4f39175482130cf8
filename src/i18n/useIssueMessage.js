import { useTranslation } from './useTranslation.js';

/**
 * Returns a function from a valibot issue to the player's words: the string at
 * `<namespace>.issues.<field>.<issue type>`, or the general one for that type.
 */
export function useIssueMessage(namespace = 'common') {
  const { t } = useTranslation();
  return (issue) => {
    const field = issue.path?.at(-1).key;
    const type = issue.type === 'min_length' && issue.requirement === 1 ? 'non_empty' : issue.type;
    const count = typeof issue.requirement === 'number' ? issue.requirement : undefined;
    const keys = [
      `${namespace}.issues.${field}.${type}`,
      `common.issues.${type}`,
      'common.issues.invalid',
    ];
    return t(keys, { count });
  };
}
