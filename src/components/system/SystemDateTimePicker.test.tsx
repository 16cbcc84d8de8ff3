import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../dev/testing/press';
import { SystemDateTimePicker } from './SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const PICKED_TIME = new Date('2027-03-09T18:30');
const onConfirm = jest.fn();

function pickTime(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <SystemDateTimePicker
      mode="time"
      title="Closes"
      value={new Date(0)}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, PICKED_TIME);
}

test('Android confirms the value of its dialog', () => {
  pickTime('android');

  expect(onConfirm).toHaveBeenCalledWith(PICKED_TIME);
});

test('a render of the screen passes the same props to Android’s open dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const props = { mode: 'time', title: 'Closes', value: PICKED_TIME } as const;
  render(<SystemDateTimePicker {...props} onConfirm={jest.fn()} onDismiss={jest.fn()} />);
  const initialProps = screen.UNSAFE_getByType(NativePicker).props;

  screen.rerender(<SystemDateTimePicker {...props} onConfirm={jest.fn()} onDismiss={jest.fn()} />);

  expect(screen.UNSAFE_getByType(NativePicker).props).toEqual(initialProps);
});

test('iOS confirms the value only on Done', async () => {
  pickTime('ios');
  expect(onConfirm).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(PICKED_TIME);
});
