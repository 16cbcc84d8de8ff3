import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  BottomSheet,
  confirmAction,
  ListRow,
  OverlayHost,
  SelectField,
  showToast,
  SwipeRow,
  Text,
} from '.';

beforeAll(() => Ionicons.loadFont());

describe('confirmAction', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('pressing %s resolves to %s', async (buttonName, expectedResult) => {
    render(<OverlayHost />);
    const onResolve = jest.fn();
    act(() => void confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onResolve));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));

    expect(onResolve).toHaveBeenCalledWith(expectedResult);
  });
});

test('a toast is drawn once while a sheet is open', () => {
  render(
    <>
      <OverlayHost />
      <BottomSheet isVisible title="Edit label" onClose={jest.fn()} />
    </>,
  );

  act(() => showToast('Saved'));

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a long option list is filtered by the search text', () => {
  const options = ['Québec', ...'ABCDEFGHIJ'].map((label) => ({ label, value: label }));
  render(<SelectField label="Region" options={options} value={null} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Region, Select' }));

  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'quebec');

  expect(screen.getByRole('radio')).toHaveTextContent('Québec');
});

describe('SwipeRow', () => {
  const onBlock = jest.fn();

  beforeEach(() => {
    render(
      <>
        <SwipeRow
          itemId="1"
          rightActions={[{ label: 'Block', icon: 'ban', tone: 'danger', onPress: onBlock }]}
        >
          <ListRow onPress={jest.fn()}>
            <Text>Maria</Text>
          </ListRow>
        </SwipeRow>
        <OverlayHost />
      </>,
    );
  });

  test('an action runs as an accessibility action', () => {
    fireEvent(screen.getByRole('button', { name: 'Maria' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Block' },
    });

    expect(onBlock).toHaveBeenCalledTimes(1);
  });

  test('an action runs from the sheet that a long press opens', () => {
    fireEvent(screen.getByRole('button', { name: 'Maria' }), 'longPress');

    fireEvent.press(screen.getByRole('button', { name: 'Block' }));

    expect(onBlock).toHaveBeenCalledTimes(1);
  });
});
