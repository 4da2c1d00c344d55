// Renders every view of test/screens/views.js as a phone builds it, with the demo hospital from the real server.
import { CommonActions } from '@react-navigation/native';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native/pure';
import { WARD_NAMES } from '../../dev/demo/people';
import { VIEWS } from '../../test/screens/views';
import { Failure, NotLoaded } from '../src/components/common';
import { SCREENS, TABS } from '../src/navigation/screens';
import { SignInScreen } from '../src/screens/session/SignInScreen';
import { paramsByView, records, sendToDemoServer, waitUntilIdle } from './demoServer';
import { findNativeProblems } from './nativeProblems';
import { renderApp } from './renderApp';
import { phone, WAIT_OPTIONS } from './viewDriver';

// The app runs on real timers and real responses, which no `act` scope can contain.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// The hosted sign-in pages are the server's HTML.
const APP_VIEWS = VIEWS.filter(({ name }) => !name.startsWith('hosted-'));

const getScreenName = ({ path }) => Object.keys(SCREENS).find((name) => SCREENS[name].path === path);

async function signIn(login) {
  renderApp({ transport: sendToDemoServer, signIn: async () => ({ login }) });
  await phone.see('Sign in');
  if (!login) return;
  await phone.tap('Sign in');
  // A user with two wards chooses one first.
  if (screen.queryByText(WARD_NAMES.medical)) await phone.tap(WARD_NAMES.surgical);
}

async function openView(view) {
  const name = getScreenName(view);
  const params = paramsByView[view.name];
  const route = name in TABS ? { name: 'Tabs', params: { screen: name, params } } : { name, params };
  const { navigation } = screen.UNSAFE_root.findAll(({ props }) => props.navigation, { deep: false })[0]
    .props;
  // `finished` lets the action past the previous screen's BackGuard.
  navigation.dispatch({ ...CommonActions.reset({ routes: [route] }), finished: true });
  await waitUntilIdle();
}

const countElements = (component) => screen.UNSAFE_queryAllByType(component).length;

test('every registered screen has a view', () => {
  const coveredNames = APP_VIEWS.map(getScreenName);
  expect(Object.keys(SCREENS).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

// The app stays mounted across a user's views, as it does in the browser.
describe.each([...new Set(APP_VIEWS.map(({ login }) => login))])('login %s', (login) => {
  beforeAll(() => signIn(login));
  afterAll(cleanupAsync);

  test.each(APP_VIEWS.filter((view) => view.login === login))('$name renders with its data', async (view) => {
    if (login) await openView(view);
    await view.steps?.(phone, records);

    await waitFor(() => expect(countElements(NotLoaded)).toBe(0), WAIT_OPTIONS);
    expect(countElements(login ? SCREENS[getScreenName(view)].component : SignInScreen)).toBe(1);
    expect(countElements(Failure)).toBe(0);
    expect(findNativeProblems(screen.toJSON())).toEqual([]);
  });
});
