import assert from 'node:assert';

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the enabled control with `role` and the accessible name `name`, once it is shown. */
export async function pressControl(role: string, name: string | RegExp) {
  const query = { name, disabled: false };
  // A found element can unmount before its promise resolves, so it is queried again.
  await screen.findAllByRole(role, query);
  // The last match is the topmost one, such as a sheet's button above a row of the same name.
  const control = screen.getAllByRole(role, query).at(-1);
  assert(control);
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
