export const progress = {
  emptyTitle: 'Zapisz pierwszy trening',
  emptyMessage: 'Tu pojawią się Twoje brejki, skuteczność i pewność siebie.',
  logSession: 'Zapisz trening',
  range: 'Okres',
  successRate: 'Skuteczność',
};
