import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { useStore } from '@/data/storage/store';
import { placeCaret } from '@/lib/platform/caret';
import { renderApp } from '@test/renderApp';

// React Native's own mock of TextInput has no setSelection.
jest.mock('@/lib/platform/caret');

const bodies = () => useStore.getState().notes.map(({ body }) => body);
const lastItem = () => screen.getAllByTestId('note-item').at(-1)!;

test('on a phone, Return and Backspace shape a checklist, which is shared, listed and swiped', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderApp('/notes');
  fireEvent.press(await screen.findByTestId('empty-add'));
  fireEvent.changeText(await screen.findByTestId('note-body'), '- [ ] milk');
  fireEvent(lastItem(), 'submitEditing');
  expect(bodies()).toEqual(['- [ ] milk\n- [ ] ']);
  expect(placeCaret).toHaveBeenLastCalledWith(expect.anything(), 0);

  act(() => jest.advanceTimersByTime(200));
  fireEvent(lastItem(), 'keyPress', { nativeEvent: { key: 'Backspace' }, preventDefault: jest.fn() });
  fireEvent.press(screen.getByRole('checkbox', { name: 'milk' }));
  expect(bodies()).toEqual(['- [x] milk\n']);

  fireEvent.press(screen.getByTestId('note-share'));
  expect(share).toHaveBeenCalledWith({ title: 'milk', message: '- [x] milk' }, { subject: 'milk' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByTestId('note-row')).toHaveTextContent(/^milk.*1\/1$/);

  fireEvent(screen.getByTestId('note-row'), 'swipeableWillOpen', 'right');
  expect(screen.getByText('PINNED')).toBeTruthy();
  fireEvent(screen.getByTestId('note-row'), 'swipeableWillOpen', 'left');
  expect(screen.getByText('Moved to the trash: milk')).toBeTruthy();
});
