export const breakBuilding = {
  'two-reds-two-blacks': {
    name: 'Two reds, two blacks',
    setup:
      'Black on its spot, with a red 30 cm to each side of it. Place the white for the first red.',
    success: 'Red, black, red, black: a break of 16.',
    tips: [
      'Decide where the white should stop before every pot.',
      'Leave a slight angle on the black, so that you can move the white.',
    ],
    easier: 'Move the white by hand once in each run.',
    harder: 'Add a third red between the black and pink spots.',
  },
  'short-line-up': {
    name: 'Short line-up',
    setup:
      'Colours on their spots. Seven reds on the centre line: three between black and pink, four between pink and blue. Place the white to start.',
    success: 'A break of 15 or more.',
    tips: [
      'Take the easiest colour, not the most valuable.',
      'Play for an area with a choice of reds.',
    ],
    easier: 'Aim for three pots in a row.',
    harder: 'Aim for a break of 25.',
  },
  'clear-the-colours': {
    name: 'Clearing the colours',
    setup: 'All six colours on their spots. Place the white for the yellow.',
    success: 'Yellow to black in order, for 27.',
    tips: [
      'Brown to blue is the key shot: finish on the baulk side of the blue.',
      'Think two balls ahead, because each angle sets up the next.',
    ],
    easier: 'Clear only the blue, pink and black.',
    harder: 'Clear the colours without the white touching a cushion.',
  },
  'three-reds-and-colours': {
    name: 'Three reds and the colours',
    setup:
      'Colours on their spots, with three reds in the open around the pink and black. Place the white to start.',
    success: 'You clear the table: three reds with colours, then yellow to black.',
    tips: [
      'Choose the order of the reds before the first shot.',
      'Take the blue after the last red, as it is the easiest way to the yellow.',
    ],
    easier: 'Start with one red.',
    harder: 'Start with five reds.',
  },
  'line-up': {
    name: 'The line-up',
    setup:
      'Colours on their spots. Fifteen reds on the centre line: two behind the black, five between black and pink, eight between pink and blue.',
    success: 'A break of 30 or more.',
    tips: [
      'Clear the reds beside the black first, to give yourself room.',
      'Use short stuns and screws, and keep the white off the cushions.',
      'When you miss, ask which earlier shot lost the position.',
    ],
    easier: 'Aim for a break of 20.',
    harder: 'Aim for 50 without disturbing another ball.',
  },
  'five-reds-five-blacks': {
    name: 'Five reds, five blacks',
    setup:
      'Colours on their spots, with five reds in a line between the black and the pink. Take only the black after each red.',
    success: 'Five reds and five blacks: a break of 40.',
    tips: [
      'Never finish straight on the black.',
      'Work from the black towards the pink, so that each red clears a path.',
    ],
    easier: 'Allow one pink in each run.',
    harder: 'Go on to clear the colours, for 67.',
  },
  'splitting-the-pack': {
    name: 'Splitting the pack',
    setup:
      'A full triangle and the colours. The white is 50 cm from the blue on the baulk side, at about half ball. Pot the blue and drive the white into the pink.',
    success: 'The reds open and you go on to a break of 30 or more.',
    tips: [
      'Hit the pink full, or the white will slide off towards a corner.',
      'The pot comes first: add pace only while you can keep your head still.',
    ],
    easier: 'Count any split that leaves a red on.',
    harder: 'Aim for a break of 50.',
  },
  't-line-up': {
    name: 'T line-up',
    setup:
      'Colours on their spots. Five reds in a row on each side of the pink, and five between the pink and the black.',
    success: 'A break of 50 or more.',
    tips: [
      'Take the rows from their outer ends.',
      'Stay on the black side of the row, and cross it only through a gap.',
    ],
    easier: 'Use three reds in each arm.',
    harder: 'Clear the table.',
  },
};
