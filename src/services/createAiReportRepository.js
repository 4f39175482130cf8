import { addDoc, collection, serverTimestamp } from 'firebase/firestore/lite';

import { withTimeout } from './withTimeout.js';

const MAX_REPORT_TEXT_LENGTH = 8000;

export function createAiReportRepository(firestore) {
  return {
    createReport({ userId, kind, reason, text }) {
      const report = {
        userId,
        kind,
        reason,
        text: text.slice(0, MAX_REPORT_TEXT_LENGTH),
        createdAt: serverTimestamp(),
      };
      return withTimeout(addDoc(collection(firestore, 'aiReports'), report));
    },
  };
}
