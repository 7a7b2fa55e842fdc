import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '@/data/storage/actions';
import { localDay } from '@/lib/dates/wallClock';
import { renderApp } from '@test/renderApp';

test('the charts draw with the phone’s components', async () => {
  renderApp('/finance/statistics');
  await screen.findByText('Nothing to count yet');
  const date = localDay(new Date());
  act(() =>
    saveRecord('transactions', {
      id: 't',
      type: 'expense',
      amountMinor: 25000,
      currency: 'TRY',
      category: 'Books',
      date,
    }),
  );
  expect(screen.getByTestId('month-bars')).toBeTruthy();
  expect(screen.getByText('Books · 100%')).toBeTruthy();
});
