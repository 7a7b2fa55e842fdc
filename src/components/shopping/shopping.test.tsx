import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

test('on a phone, a list is made, and its items are entered, ticked and cleared', async () => {
  renderApp('/shopping');
  fireEvent.press(await screen.findByTestId('empty-add'));
  fireEvent.changeText(await screen.findByTestId('field-name'), 'Market');
  fireEvent.press(screen.getByTestId('editor-save'));

  const entry = await screen.findByTestId('entry-text');
  for (const text of ['Milk', 'Bread']) {
    fireEvent.changeText(entry, text);
    fireEvent(entry, 'submitEditing');
  }
  fireEvent.press(screen.getByRole('checkbox', { name: 'Milk', checked: false }));
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();

  fireEvent.press(screen.getByTestId('clear-checked'));
  expect(screen.getByTestId('shopping-item-row')).toHaveTextContent('Bread');
});
