const REPLIES = {
  en: 'Pause at the end of the backswing and stay down until the ball drops. (Fake coach: no AI model is configured.)',
  pl: 'Zatrzymaj kij na końcu zamachu i zostań w pozycji, aż bila wpadnie. (Atrapa trenera: nie skonfigurowano modelu AI.)',
};

export async function* streamFakeCoachReply({ context }) {
  yield* REPLIES[context.language].match(/\S+\s*/g);
}
