import { collection, getDocs, query, where } from 'firebase/firestore/lite';

import { createSampleHistory } from '../../dev/seed/createSampleHistory.js';
import { createTestAccount } from '../support/createTestAccount.js';
import { renderHome } from '../support/renderApp.js';

function createRecords(seed) {
  return { loggedSessions: createSampleHistory({ ...seed, sessionCount: 2, dayCount: 7 }) };
}

test('acceptance check 11: Ownership', async () => {
  const userB = await createTestAccount({ createRecords });
  const { account: userA, firebase } = await renderHome({ createRecords });
  const fetchSessions = ({ userId }) =>
    getDocs(query(collection(firebase.firestore, 'loggedSessions'), where('userId', '==', userId)));

  // Firestore refuses the whole query, so no document is returned.
  await expect(fetchSessions(userB)).rejects.toMatchObject({ code: 'permission-denied' });
  expect((await fetchSessions(userA)).size).toBe(2);
});
