import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Linking} from 'react-native';

type Role = 'button' | 'checkbox' | 'link' | 'menuitem' | 'radio' | 'tab';

/** Returns the visible texts, which explain a failure better than the element tree does. */
function getVisibleTexts() {
  return screen
    .queryAllByText(/./)
    .map(({children}) =>
      children.filter(child => typeof child === 'string').join(''),
    );
}

function queryControls(name: string | RegExp, role: Role) {
  // The side menu is revealed by an animation, which does not run under Jest.
  const options = {includeHiddenElements: role === 'menuitem'};
  const controls = screen.queryAllByRole(role, {...options, disabled: false});
  const namedControls = screen.queryAllByRole(role, {
    ...options,
    name,
    disabled: false,
  });
  return namedControls.length > 0
    ? namedControls
    : controls.filter(
        control => within(control).queryAllByText(name, options).length > 0,
      );
}

/** Presses the enabled control with this name, or else with this text. Of several, the last. */
export async function press(name: string | RegExp, role: Role = 'button') {
  const control = await waitFor(
    () => {
      const lastControl = queryControls(name, role).at(-1);
      if (!lastControl) {
        throw new Error(`No enabled ${role} is named ${name}`);
      }
      return lastControl;
    },
    {
      onTimeout: error =>
        new Error(
          `${error.message}. Visible: ${getVisibleTexts().join(' | ')}`,
        ),
    },
  );
  await fireEvent.press(control);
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
