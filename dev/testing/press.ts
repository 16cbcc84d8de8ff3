import assert from 'node:assert';

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the enabled control with `role` and the accessible name `name`, once it is shown. */
export async function pressControl(role: string, name: string | RegExp) {
  // The last match is the topmost one, such as a sheet's button above a row of the same name.
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  assert(control);
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
