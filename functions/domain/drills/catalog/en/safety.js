export const safety = {
  'thin-return': {
    name: 'Thin return',
    setup:
      'A red 15 cm to the side of the pink spot, and the white in the D. Clip the outside of the red thinly.',
    success: 'You hit the red and the white returns behind the baulk line.',
    tips: [
      'The thinner the contact, the less the red moves.',
      'Think about the pace of the white, and let the red look after itself.',
    ],
    easier: 'Start with the white level with the blue.',
    harder: 'Finish within 30 cm of the baulk cushion.',
  },
  'break-off': {
    name: 'Break-off',
    setup:
      'Set up a full frame, with the white between the brown and the yellow. Clip the end red of the back row with a little right-hand side.',
    success: 'The white misses the blue and returns behind the baulk line.',
    tips: [
      'Aim for about a quarter of the end red.',
      'If you hit the blue on the way back, adjust the side before the pace.',
    ],
    easier: 'Play without side, and with no blue on the table.',
    harder: 'Finish behind the green or on the baulk cushion.',
  },
  'roll-up-snooker': {
    name: 'Roll up behind the brown',
    setup:
      'Baulk colours on their spots, three reds at the top end and the white 45 cm behind the brown. Play as if you had just potted a red.',
    success: 'The white touches the brown and stays behind it, with every red hidden.',
    tips: [
      'Use a short bridge and a very short backswing.',
      'You must reach the brown: stopping short is a foul.',
    ],
    easier: 'Start 20 cm from the brown.',
    harder: 'Roll up from a metre away.',
  },
  'one-cushion-escape': {
    name: 'One-cushion escape',
    setup: 'The blue hides a red on the centre line from the white. Play off the side cushion.',
    success: 'The white hits the red first.',
    tips: [
      'With both balls equally far from the cushion, aim halfway between them.',
      'Strike the centre of the white at an even pace: side and power change the angle.',
    ],
    easier: 'Use three reds side by side as the target.',
    harder: 'Roll up so that the red moves less than 15 cm.',
  },
  'figure-of-eight': {
    name: 'Figure of eight',
    setup:
      'A red near the black spot on the yellow side, and the white in the D on the green side. Clip the outside of the red.',
    success: 'The white goes round three cushions and stops behind the baulk line.',
    tips: [
      'Too thick a contact sends the white towards the corner pocket.',
      'Pick the point on the third cushion before you get down.',
    ],
    easier: 'Count any return past the middle pockets.',
    harder: 'Add the colours, and finish behind one of them.',
  },
  'two-cushion-escape': {
    name: 'Two-cushion escape',
    setup:
      'The blue hides a red just in front of the black spot. Play off the side cushion and then the top cushion.',
    success: 'The white hits the red first, after both cushions.',
    tips: [
      'The white leaves the second cushion parallel to its first line.',
      'After a miss, move your aiming point and keep the pace the same.',
    ],
    easier: 'Use three reds side by side as the target.',
    harder: 'Roll up so that the red moves less than 15 cm.',
  },
  'swerve-escape': {
    name: 'Swerve escape',
    setup:
      'A red on the pink spot, hidden by the blue. The white is 65 cm behind the blue. Aim left of the blue with right-hand side.',
    success: 'The white curves round the blue and hits the red.',
    tips: [
      'Raise the butt to about 30 degrees and strike down on the side of the white.',
      'Play softly: the harder you hit, the later the white turns.',
    ],
    easier: 'Move the red so that it is only just hidden.',
    harder: 'Move the white to 30 cm from the blue.',
  },
  'laying-a-snooker': {
    name: 'Laying a snooker',
    setup:
      'Baulk colours on their spots. A red is 25 cm outside the yellow, just in baulk, and the white 45 cm behind it. Send the red up the table.',
    success: 'The white stuns across behind the yellow, and the red is hidden.',
    tips: [
      'Control the white first: the red only has to go a long way.',
      'The closer the white is to the yellow, the fewer escapes remain.',
    ],
    easier: 'Count any finish behind a baulk colour.',
    harder: 'Leave the white within a ball’s width of the yellow.',
  },
};
