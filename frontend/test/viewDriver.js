// The `phone` that the steps in test/screens/views.js drive, on React Native Testing Library.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { getDocumentAsync } from 'expo-document-picker';
import { waitUntilIdle } from './demoServer';

export const WAIT_OPTIONS = { timeout: 10_000 };

/** A sheet or the witness step covers the screen behind it. */
const getTopLayer = () => within(screen.UNSAFE_queryAllByType('Modal').at(-1) ?? screen.root);

const toPattern = (text) => (text instanceof RegExp ? text : new RegExp(text.replace(/\W/g, '\\$&'), 'i'));

/** Prefers a control with exactly this `name` to the first whose name contains it. */
function getControl(role, name) {
  const layer = getTopLayer();
  return (
    layer.queryAllByRole(role, { name, disabled: false })[0] ??
    layer.getAllByRole(role, { name: toPattern(name), disabled: false })[0]
  );
}

async function fireAndWait(getElement, eventName, ...eventData) {
  fireEvent(await waitFor(getElement, WAIT_OPTIONS), eventName, ...eventData);
  await waitUntilIdle();
}
const pressControl = (role, name) => fireAndWait(() => getControl(role, name), 'press');
const getInput = (label) =>
  getTopLayer()
    .getAllByLabelText(toPattern(label))
    .find((element) => element.type === 'TextInput');

export const phone = {
  tap: (name) => pressControl('button', name),
  choose: (name) => pressControl('radio', name),
  tick: (name) => pressControl('checkbox', name),
  fill: (label, text) => fireAndWait(() => getInput(label), 'changeText', text),
  see: (text) => screen.findAllByText(toPattern(text), {}, WAIT_OPTIONS),
  seeNo: (text) =>
    waitFor(() => expect(screen.queryAllByText(toPattern(text))).toHaveLength(0), WAIT_OPTIONS),

  async pin(digits) {
    for (const digit of digits) await pressControl('button', digit);
  },

  scan(text) {
    const getScannerInput = () => screen.getByTestId('scanner-input', { includeHiddenElements: true });
    return fireAndWait(getScannerInput, 'submitEditing', { nativeEvent: { text } });
  },

  chooseFile(buttonName, { name, mimeType, buffer }) {
    const uri = `data:${mimeType};base64,${buffer.toString('base64')}`;
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name, mimeType, size: buffer.length }] });
    return pressControl('button', buttonName);
  },
};
