import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

const user = userEvent.setup();

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits until an enabled element has `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressTab(title) {
  await user.press(await screen.findByLabelText(`${title} tab`));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(label, value) {
  await pressButton(label);
  await fillField('New value', value);
  await pressButton('Set');
}

export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressButton(label);
  else await screen.findByLabelText(label);
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  if (Platform.OS !== 'ios') return;
  await pressButton('Done');
  await expectTextRemoval('Done');
}

export async function chooseItems(...names) {
  await pressButton(/^(Choose|Change) items$/);
  for (const name of names) await pressControl('checkbox', name);
  await pressButton(/^Done/);
}

export function expectTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Lists the rendered texts that match `pattern`, in render order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ children }) => children.join(''));
}

/** Use this instead of `findByText` if the element can be replaced right after it appears. */
export function expectText(text) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}
