export const potting = {
  'over-the-spots': {
    name: 'Over the spots',
    setup:
      'White on the brown spot, table empty. Play it up the centre line to the top cushion and stay down.',
    success: 'The white comes back within a ball’s width of your tip.',
    tips: [
      'Any drift on the way back means that you struck with side.',
      'Start slowly, and add pace only when the line holds.',
    ],
    easier: 'Play from the blue spot.',
    harder: 'Hit hard enough for the white to travel four lengths.',
  },
  'straight-blue': {
    name: 'Straight blue',
    setup: 'Blue on its spot, with the white 30 cm behind it in line with a middle pocket.',
    success: 'The blue drops and the white stays on the table.',
    tips: [
      'Stand on the line of the shot before you get down.',
      'Keep your head still until the blue has dropped.',
      'Strike just below centre, so that the white does not follow in.',
    ],
    easier: 'Move both balls 30 cm nearer the pocket.',
    harder: 'Move the white back to 60 cm.',
  },
  'open-reds': {
    name: 'Open reds',
    setup:
      'Five reds spread along the centre line between the blue and black spots. Place the white by hand for each one.',
    success: 'The red drops in the pocket that you chose.',
    tips: ['Name the pocket before every shot.', 'Look at the red, not the white, as you strike.'],
    easier: 'Set every pot up dead straight.',
    harder: 'Play each red from wherever the white stops.',
  },
  'half-ball-blue': {
    name: 'Half-ball blue',
    setup:
      'Blue on its spot, with the white 50 cm away at a half-ball angle to the middle pocket. Change sides every five shots.',
    success: 'The blue drops.',
    tips: [
      'Aim the centre of the white at the outside edge of the blue.',
      'Watch where the white runs: the same angle returns in every frame.',
    ],
    easier: 'Make the angle three-quarter ball.',
    harder: 'Make the angle quarter ball.',
  },
  'black-off-the-spot': {
    name: 'Black off the spot',
    setup:
      'Black on its spot and the white about 50 cm away. Move the white to a new angle after each shot.',
    success: 'The black drops.',
    tips: [
      'Find the potting angle while you are still standing.',
      'Play into both corners, and note which side you miss more.',
    ],
    easier: 'Keep the white nearly straight.',
    harder: 'Play each black from wherever the white stops.',
  },
  'rest-pots': {
    name: 'Rest pots',
    setup:
      'A red level with the pink, 40 cm from a side cushion, and the white 55 cm behind it. Use the rest for every shot.',
    success: 'The red drops in the corner.',
    tips: [
      'Hold the rest flat on the table with your free hand.',
      'Keep your elbow out to the side, and push through with the forearm only.',
    ],
    easier: 'Set the pot up straight, with the white at 30 cm.',
    harder: 'Pot the red and screw the white back 30 cm.',
  },
  'off-the-cushion': {
    name: 'Off the cushion',
    setup: 'Black on its spot. The white touches the side cushion, level with the pink.',
    success: 'The black drops in the far corner.',
    tips: [
      'Shorten your grip and your backswing.',
      'Keep the cue as level as the cushion allows.',
      'Strike the centre line of the white: any side will swerve it.',
    ],
    easier: 'Bring the white 5 cm off the cushion.',
    harder: 'Move the white along the cushion, 30 cm towards the middle pocket.',
  },
  'along-the-cushion': {
    name: 'Along the cushion',
    setup:
      'A red almost touching the top cushion, 50 cm from the corner. The white is 60 cm away and 25 cm off the cushion.',
    success: 'The red runs along the cushion and drops.',
    tips: [
      'Play at pocket weight: the jaws reject a fast ball.',
      'Use no side until you can pot it plain.',
    ],
    easier: 'Move the red to 25 cm from the corner.',
    harder: 'Move the red behind the black spot.',
  },
};
