export const cueBall = {
  'dead-weight': {
    name: 'Dead weight',
    setup:
      'White in the D, table empty. Roll it off the top cushion and back towards the pink spot.',
    success: 'The white stops within 25 cm of the pink spot.',
    tips: [
      'Set the pace with the length of your backswing, not with your grip.',
      'Play this first on a strange table, to learn its speed.',
    ],
    easier: 'Roll straight to the pink spot, with no cushion.',
    harder: 'Stop on the black, pink and blue spots in turn.',
  },
  stun: {
    name: 'Stun',
    setup:
      'A straight blue to the middle, with the white 40 cm behind it. Strike just below centre.',
    success: 'The blue drops and the white stops dead.',
    tips: [
      'If the white rolls on, strike lower or a little firmer.',
      'If it slides sideways, the contact was not full.',
    ],
    easier: 'Move the white to 20 cm.',
    harder: 'Move the white to 70 cm, and strike lower.',
  },
  'follow-through': {
    name: 'Follow-through',
    setup:
      'A straight blue to the middle, with the white 40 cm behind it. Strike well above centre.',
    success: 'The blue drops and the white stops about halfway to the pocket.',
    tips: [
      'Raise your bridge rather than tilting the cue.',
      'Push the tip through the white and let it finish there.',
    ],
    easier: 'Count any pot where the white rolls forward.',
    harder: 'Make the white follow the blue into the pocket.',
  },
  'soft-screw': {
    name: 'Soft screw',
    setup:
      'A straight blue to the middle, with the white 30 cm behind it. Strike low and smoothly.',
    success: 'The blue drops and the white comes back 30 to 60 cm.',
    tips: [
      'Chalk the tip, lower your bridge and keep the cue level.',
      'Keep the grip loose and go through the ball: a jab kills the spin.',
    ],
    easier: 'Count any pot where the white comes back.',
    harder: 'Screw back 15, 30 and 60 cm in turn.',
  },
  'blue-to-pink': {
    name: 'Blue to pink',
    setup:
      'Blue and pink on their spots. The white is 50 cm from the blue on the baulk side, a little thinner than three-quarter ball.',
    success: 'The blue drops and the white stops about halfway to the pink.',
    tips: [
      'A stunned white leaves at a right angle to the potting line.',
      'Stop short rather than long, to keep a choice of corners.',
    ],
    easier: 'Count any position from which the pink will go.',
    harder: 'Pot the pink as well.',
  },
  'black-to-blue': {
    name: 'Black to blue',
    setup:
      'Black and blue on their spots. The white is 50 cm from the black at a half-ball angle, slightly nearer the top cushion.',
    success: 'The black drops and the white stops just past the middle pocket, on the blue.',
    tips: [
      'Stun firmly, and the angle takes the white down the table.',
      'Finish on the baulk side of the blue, so that it leads back to the reds.',
    ],
    easier: 'Count any position from which the blue will go.',
    harder: 'Pot the blue and return for the black.',
  },
  'deep-screw': {
    name: 'Deep screw',
    setup:
      'A red level with the pink, 50 cm from a side cushion. The white is 60 cm behind it, straight to the corner.',
    success: 'The red drops and the white comes back at least a metre.',
    tips: [
      'Take a long, slow backswing, and pause before you deliver.',
      'Accelerate through the white with your head still.',
    ],
    easier: 'Move the white to 30 cm.',
    harder: 'Screw back past the baulk line.',
  },
  'running-side': {
    name: 'Running side',
    setup:
      'Black on its spot, with the white 50 cm away at three-quarter ball. Play with top and running side, off the top and side cushions.',
    success: 'The black drops and the white reaches the middle of the table off two cushions.',
    tips: [
      'Side pushes the white off line, so allow for it in your aim.',
      'Play the shot once without side, and compare the paths.',
    ],
    easier: 'Use half a tip of side and count any two-cushion route.',
    harder: 'Alternate corners, changing the side each time.',
  },
};
