/** Model-written advice for the fake coach. `advice` is keyed by a drill category or "matchprep". */
export const FAKE_COACH_TEXTS = {
  en: {
    decimalSeparator: '.',
    describeRate: (skill, rate, overallRate) =>
      `Your ${skill} is at **${rate}** over 30 days, against ${overallRate} across all your drills.`,
    describeBreak: (highestBreak) =>
      `Your highest break in the last 30 days is **${highestBreak}**.`,
    describeConfidence: (score) => `You rate your confidence at **${score}** out of 10 lately.`,
    noStats: 'Log a few sessions and I can work from your own numbers.',
    injury:
      'Don’t play through it. Until it settles, keep sessions short and leave out any shot that brings it on.',
    offTopic:
      'I only coach snooker. Ask me about potting, position, safety, break building or your next match.',
    signature: 'Fake coach: no AI model is configured.',
    advice: {
      potting: {
        skill: 'potting',
        cause: 'The likely cause is movement on the shot, not your aim.',
        steps: [
          'Choose the line standing up, then walk into it.',
          'Keep your eyes on the object ball as you deliver.',
          '**Stay down** until the ball drops.',
        ],
      },
      cueball: {
        skill: 'cue ball control',
        cause: 'The likely cause is a grip that tightens, so the tip lands higher than you meant.',
        steps: [
          'Lower your bridge and keep the cue level.',
          'Hold the cue lightly and **push through** the white.',
          'Say where the white will stop before you play.',
        ],
      },
      safety: {
        skill: 'safety',
        cause: 'The likely cause is thinking about the red and leaving the white to chance.',
        steps: [
          'Pick a spot on the baulk cushion for the white.',
          'Judge the contact first, then the **pace**.',
          'Refuse the pot when a miss would leave the reds open.',
        ],
      },
      breakbuilding: {
        skill: 'break building',
        cause: 'Breaks usually end one shot after you finish straight on a colour.',
        steps: [
          'Plan **two shots ahead** before you get down.',
          'Play for an area with a choice of reds.',
          'Leave an angle on every colour.',
        ],
      },
      longgame: {
        skill: 'long game',
        cause: 'Missing at distance usually points to unwanted side, not the aim.',
        steps: [
          'Play the white up and down the spots. If it drifts, you are adding side.',
          '**Pause** at the end of the backswing.',
          'Stay down until the ball drops.',
        ],
      },
      matchprep: {
        cause: 'Nerves usually show as rushing, so give yourself one routine to trust.',
        steps: [
          'Decide on the shot before you get down.',
          'Breathe out, **pause**, then deliver.',
          'Warm up on easy pots, and change nothing on the day.',
        ],
      },
    },
  },
  pl: {
    decimalSeparator: ',',
    describeRate: (skill, rate, overallRate) =>
      `Twoja skuteczność ${skill} z 30 dni to **${rate}**, przy ${overallRate} we wszystkich ćwiczeniach.`,
    describeBreak: (highestBreak) =>
      `Twój najwyższy brejk z ostatnich 30 dni to **${highestBreak}**.`,
    describeConfidence: (score) => `Ostatnio oceniasz pewność siebie na **${score}** z 10.`,
    noStats: 'Zapisz kilka treningów, a oprę się na Twoich wynikach.',
    injury:
      'Nie graj mimo bólu. Dopóki nie minie, trenuj krótko i pomijaj uderzenia, które go wywołują.',
    offTopic:
      'Pomagam tylko w snookerze. Zapytaj o wbijanie, pozycję, odstawne, brejki albo najbliższy mecz.',
    signature: 'Atrapa trenera: nie skonfigurowano modelu AI.',
    advice: {
      potting: {
        skill: 'we wbijaniu',
        cause: 'Prawdopodobna przyczyna to ruch podczas uderzenia, a nie celowanie.',
        steps: [
          'Wybierz linię na stojąco i dopiero wtedy w nią wejdź.',
          'Podczas uderzenia patrz na wbijaną bilę.',
          '**Zostań w pozycji**, aż bila wpadnie.',
        ],
      },
      cueball: {
        skill: 'w kontroli białej',
        cause: 'Prawdopodobnie zaciskasz chwyt i kij trafia białą wyżej, niż celujesz.',
        steps: [
          'Obniż mostek i prowadź kij poziomo.',
          'Trzymaj kij lekko i **przeprowadź go** przez białą.',
          'Przed uderzeniem powiedz, gdzie zatrzyma się biała.',
        ],
      },
      safety: {
        skill: 'w odstawnych',
        cause: 'Prawdopodobnie myślisz o czerwonej, a białą zostawiasz przypadkowi.',
        steps: [
          'Wybierz dla białej punkt na bandzie w bazie.',
          'Najpierw oceń grubość trafienia, potem **siłę**.',
          'Odpuść wbicie, jeśli pudło otworzy rywalowi stół.',
        ],
      },
      breakbuilding: {
        skill: 'w budowaniu brejków',
        cause: 'Brejk zwykle kończy się zaraz po wyjściu na kolor bez kąta.',
        steps: [
          'Planuj **dwa uderzenia naprzód**.',
          'Wychodź w strefę, z której masz kilka czerwonych.',
          'Na każdym kolorze zostaw sobie kąt.',
        ],
      },
      longgame: {
        skill: 'w długich wbiciach',
        cause: 'Pudła z dystansu to zwykle niechciana rotacja boczna, a nie celowanie.',
        steps: [
          'Zagraj białą po punktach tam i z powrotem. Jeśli zbacza, nadajesz rotację.',
          '**Zatrzymaj kij** na końcu zamachu.',
          'Zostań w pozycji, aż bila wpadnie.',
        ],
      },
      matchprep: {
        cause: 'Nerwy zwykle objawiają się pośpiechem, więc oprzyj się na jednej rutynie.',
        steps: [
          'Wybierz zagranie, zanim się złożysz.',
          'Zrób wydech, **zatrzymaj kij** i uderz.',
          'Rozgrzej się na łatwych bilach i niczego nie zmieniaj w dniu meczu.',
        ],
      },
    },
  },
};
