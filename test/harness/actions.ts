import {
  act,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';

type Role = 'button' | 'checkbox' | 'link' | 'menuitem' | 'radio' | 'tab';

/** Presses the control with this name, or with a text inside it. Of several, the topmost is last. */
export async function press(name: string | RegExp, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  await fireEvent.press(controls[controls.length - 1]);
}

export async function typeInto(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openSection(name: string) {
  await press('Open menu');
  await press(name, 'menuitem');
}

/** Opens a deep link, such as `items/<id>`. */
export async function openPath(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  await act(async () => listener({url: `kitcall://${path}`}));
}

/** Repeats `fetchValue` until its result has the properties of `expected`. */
export async function waitForServer(
  fetchValue: () => Promise<object>,
  expected: object,
) {
  await waitFor(async () => expect(await fetchValue()).toMatchObject(expected));
}
