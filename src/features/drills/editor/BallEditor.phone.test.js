import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openLibrary,
  readDrillRows,
  startNewDrill,
} from '../../../../test/support/drillActions.js';
import { press } from '../../../../test/support/userActions.js';
import { OUTER_LENGTH, OUTER_WIDTH } from '../../../components/table/diagramGeometry.js';

// At this size one point is 10 mm, and the blue spot is in the centre.
const TABLE_SIZE = { width: OUTER_WIDTH / 10, height: OUTER_LENGTH / 10 };

async function openEditor() {
  const app = await openLibrary({});
  await startNewDrill('Baulk cushion');
  await press('Place the balls');
  return app;
}

/** Touches the table at each `[rightward, downward]` offset in points from the blue spot. */
function dragThrough(...offsets) {
  const table = screen.getByRole('img', { name: /^Table diagram/ });
  fireEvent(table, 'layout', { nativeEvent: { layout: TABLE_SIZE } });
  offsets.forEach(([rightward, downward], index) => {
    const locationX = TABLE_SIZE.width / 2 + rightward;
    const locationY = TABLE_SIZE.height / 2 + downward;
    const nativeEvent = { locationX, locationY, pageX: locationX + 50, pageY: locationY + 100 };
    fireEvent(table, index === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
  });
}

function getBlueStatus(length, width) {
  return `Blue: ${length} cm from the baulk cushion, ${width} cm from the left cushion`;
}

test('a drag moves a ball by the distance that the finger moves', async () => {
  await openEditor();
  await press('Add: Blue');

  dragThrough([8, 8], [18, -12], [38, -42]);

  expect(screen.getByText(getBlueStatus(229, 119))).toBeOnTheScreen();
});

test('one "Undo" reverts a whole drag', async () => {
  await openEditor();
  await press('Add: Blue');
  dragThrough([0, 0], [10, -20], [30, -50]);

  await press('Undo');

  expect(screen.getByText(getBlueStatus(179, 89))).toBeOnTheScreen();
});

test('a tap on the cloth brings the selected ball there', async () => {
  await openEditor();
  await press('Add: Blue');

  dragThrough([-50, 100]);

  expect(screen.getByText(getBlueStatus(79, 39))).toBeOnTheScreen();
});

test('buttons alone place the balls that the server stores', async () => {
  const app = await openEditor();
  await press('Add: Black');
  await press('Add: Red');
  await press('Remove the selected ball');
  await press('Add: White');
  await press('Select the next ball');
  await press('Move 5 cm left');

  await press('Done');
  await press('Save drill');

  await waitFor(async () =>
    expect(await readDrillRows(app)).toMatchObject([{ balls: 'black 3245 839;white 600 1030' }]),
  );
});

test('closing the editor unchanged keeps the catalogue diagram', async () => {
  await openLibrary();
  await press(/Soft screw/);
  await press('Edit drill');
  await press('Move the balls');

  await press('Done');

  expect(screen.queryByText('Use the original diagram')).toBeNull();
});

test('"Use the original diagram" restores the catalogue paths', async () => {
  await openLibrary();
  await press(/Soft screw/);
  await press('Edit drill');
  await press('Move the balls');
  await press('Add: Red');
  await press('Done');

  await press('Use the original diagram');
  await press('Save drill');

  expect(await screen.findByLabelText('Strike: Soft screw')).toBeOnTheScreen();
});
