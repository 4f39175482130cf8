import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

// The handler's promise is not awaited: it may wait for a dialog that the test answers next.
async function sendEvent(element, eventName, value) {
  await act(async () => {
    fireEvent(element, eventName, value);
  });
}

/** Waits for an enabled control and presses it. `name` is a string or a RegExp. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await sendEvent(control, 'press');
}

export function openTab(name) {
  return press(name, 'tab');
}

/** Replaces the text of the input with this label; `index` picks among several. */
export async function typeInto(label, text, index = 0) {
  const inputs = await screen.findAllByLabelText(label);
  await sendEvent(inputs[index], 'changeText', text);
}

export async function slideTo(label, value) {
  const slider = await screen.findByLabelText(label);
  await sendEvent(slider, 'valueChange', value);
}

// The test library finds a native Switch by role only on iOS.
export async function setSwitch(label, isOn) {
  await sendEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

/** Sends the app to the "background" or makes it "active". */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
