export const longGame = {
  'the-gate': {
    name: 'The gate',
    setup:
      'White on the brown spot. Two reds stand either side of the black spot, with a gap of three balls between them.',
    success: 'The white passes through the gap without touching a red.',
    tips: [
      'Aim at a mark on the top cushion, not at the gap.',
      'Stay down until the white has gone through.',
    ],
    easier: 'Move the gate to the blue spot.',
    harder: 'Narrow the gap to two balls.',
  },
  'red-across-the-middle': {
    name: 'Reds across the middle',
    setup:
      'A red between the middle pockets, with the white 60 cm behind it, straight to a far corner. Move the red along after each shot.',
    success: 'The red drops in the far corner.',
    tips: [
      'Play at a medium pace: power only magnifies an error.',
      'Note which side you miss on, since a pattern points to your stance.',
    ],
    easier: 'Move both balls 50 cm nearer the pocket.',
    harder: 'Play from the baulk line.',
  },
  'straight-long-blue': {
    name: 'Straight long blue',
    setup: 'Blue on its spot and the white on the baulk line, in line with a far corner.',
    success: 'The blue drops.',
    tips: [
      'Pause at the end of the backswing, with your eyes on the blue.',
      'A white that stops dead without spinning shows that you cued straight.',
    ],
    easier: 'Move the white to 60 cm from the blue.',
    harder: 'Make the white follow the blue into the pocket.',
  },
  'long-straight-reds': {
    name: 'Long straight reds',
    setup:
      'Five reds spread across the table, level with the pink. Place the white in baulk, as straight as you can to a far corner.',
    success: 'The red drops in the corner.',
    tips: [
      'Walk into the shot from well behind the white.',
      'Use the same routine and the same pace for every red.',
    ],
    easier: 'Play from level with the middle pockets.',
    harder: 'Count only pots where the white stops dead.',
  },
  'angled-long-red': {
    name: 'Angled long red',
    setup:
      'A red just short of the pink, 50 cm from a side cushion. The white is in the D, at about three-quarter ball to the corner.',
    success: 'The red drops in the corner.',
    tips: [
      'Look along the line from the red to the pocket first.',
      'Once you are down, trust the line. If it looks wrong, stand up.',
    ],
    easier: 'Move the red 50 cm nearer the pocket.',
    harder: 'Make the angle half ball.',
  },
  'shot-to-nothing': {
    name: 'Shot to nothing',
    setup:
      'A red just beyond the pink, 30 cm towards the yellow side, and the white in the D. Cut the red into the corner.',
    success: 'The red drops and the white returns behind the baulk line.',
    tips: [
      'Choose the pace for the safety, then commit to the pot.',
      'If you miss, miss thin: a thick contact leaves the white among the reds.',
    ],
    easier: 'Count every return to baulk, whether or not the red drops.',
    harder: 'Add the colours, and finish on one in baulk.',
  },
  'long-red-onto-black': {
    name: 'Long red, onto the black',
    setup:
      'Black on its spot. A red is 65 cm from a top corner and 30 cm off the side cushion, with the white in the D.',
    success: 'The red drops and you can pot the black next.',
    tips: [
      'Strike low: over this distance, the backspin fades into a stun.',
      'Accept a longer black rather than forcing the red.',
    ],
    easier: 'Play from level with the middle pockets.',
    harder: 'Pot the black as well.',
  },
  'long-screw-back': {
    name: 'Long blue with screw',
    setup:
      'Blue on its spot and the white on the baulk line, straight to a far corner. Strike as low as you can.',
    success: 'The blue drops and the white comes back at least 40 cm.',
    tips: [
      'The power comes from timing, so do not tighten your grip early.',
      'If the white returns off line, the contact was not full.',
    ],
    easier: 'Move the white to 60 cm from the blue.',
    harder: 'Screw back to the baulk line.',
  },
};
