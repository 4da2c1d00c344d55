import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createStandIns } from '../../dev/app/standIns';
import { Unreachable } from '../src/services/errors';
import { renderApp } from './renderApp';

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const see = async (words) =>
  expect((await screen.findAllByText(words, { exact: false }))[0]).toBeOnTheScreen();

export const seeNo = (words) => expect(screen.queryByText(words, { exact: false })).toBeNull();

export async function tap(name, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await wait(100);
}

export async function typePin(digits) {
  for (const digit of digits) await tap(digit);
}

/** The whole app as it is built for a phone, on the stand-ins and on Jest's clock, with the nurse signed in. */
export async function openApp() {
  jest.useFakeTimers();
  const standIns = createStandIns({ newId: randomUUID });
  const app = {
    ...(await standIns.ward),
    /** What happens to each request. A test can put something else in its place. */
    line: (deliver) => deliver(),
  };
  let onNetwork;

  renderApp({
    watchNetwork(listener) {
      onNetwork = listener;
      return { remove() {} };
    },
    signIn: standIns.signIn,
    transport: (request) => app.line(() => standIns.transport(request), request),
  });

  app.setConnected = async (connected) => {
    app.line = connected ? (deliver) => deliver() : () => Promise.reject(new Unreachable('offline'));
    act(() => onNetwork(connected));
    await wait(100);
  };

  await tap('Sign in');
  await see('Ward 4');
  return app;
}
