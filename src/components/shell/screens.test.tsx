import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

test('Settings renders', async () => {
  renderApp('/settings');
  expect(await screen.findByText('Language')).toBeTruthy();
});
