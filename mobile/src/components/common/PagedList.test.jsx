import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { queryClient } from '../../api/queryClient';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useConnectionStore } from '../../stores/connection';
import { PagedList } from './PagedList';
import { Text } from './Text';

function Visits({ readPage }) {
  const query = usePagedQuery({ queryKey: ['visits'], readPage });
  return (
    <PagedList
      query={query}
      dayOf={(visit) => visit.at}
      renderItem={(visit) => <Text>{visit.id}</Text>}
      empty={{ icon: 'inbox', message: 'No visits yet' }}
    />
  );
}

const NOTHING = { items: [], nextCursor: null };

test("it loads on, lists a repeated row once, and groups by the provider's day", async () => {
  const [late, early, before] = ['20:00', '00:00', '20:59'].map((time, index) => ({
    id: `visit ${index}`,
    at: `2020-02-0${index < 2 ? 2 : 1}T${time}:00Z`,
  }));
  const pages = {
    first: { items: [late, early], nextCursor: 'next' },
    next: { items: [early, before], nextCursor: null },
  };
  await renderScreen(<Visits readPage={async (cursor = 'first') => pages[cursor]} />);
  await screen.findByText('visit 2');
  const shown = screen.getAllByText(/visit|2020/).map(({ children }) => children[0]);
  expect(shown).toEqual(['2 Feb 2020', 'visit 0', 'visit 1', '1 Feb 2020', 'visit 2']);
});

test('a failure is not shown as an empty list, and Retry recovers', async () => {
  const readPage = jest
    .fn()
    .mockRejectedValueOnce(new Error('It broke'))
    .mockResolvedValue(NOTHING);
  await renderScreen(<Visits readPage={readPage} />);
  await screen.findByText('It broke');
  expect(screen.queryByText('No visits yet')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('offline with nothing stored it says so, and loads on reconnecting', async () => {
  useConnectionStore.setState({ online: false });
  await renderScreen(<Visits readPage={async () => NOTHING} />);
  await screen.findByText(/not been synced/);
  act(() => useConnectionStore.setState({ online: true }));
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('a row may report its size after the list has shrunk past it', async () => {
  let items = ['a', 'b'].map((id) => ({ id, at: '2020-02-01T09:00:00Z' }));
  await renderScreen(<Visits readPage={async () => ({ items, nextCursor: null })} />);
  let cell = await screen.findByText('b');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  items = [];
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('No visits yet');
  expect(() => onLayout({ nativeEvent: { layout: { width: 350, height: 60 } } })).not.toThrow();
});
