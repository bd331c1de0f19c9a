import NetInfo from '@react-native-community/netinfo';
import { act, screen, userEvent } from '@testing-library/react-native';

import { queryClient } from '@/lib/query/query-client';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { renderComponent } from '@/test-support/render-component';
import { setOnline } from '@/test-support/render-screen';

import { QueryList } from './query-list';
import { Text } from './text';

function buildPage(ids: string[], nextCursor: string | null = null) {
  return { data: { items: ids.map((id) => ({ id })), nextCursor } };
}

function ExampleList({ fetchPage }: { fetchPage: () => Promise<ReturnType<typeof buildPage>> }) {
  const query = usePagedQuery({ queryKey: ['example'], fetchPage });
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <Text>Row {item.id}</Text>}
      emptyState={<Text>No rows</Text>}
    />
  );
}

it('shows the skeleton while the first page loads', () => {
  renderComponent(<ExampleList fetchPage={() => new Promise(() => {})} />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state when the first page has no items', async () => {
  renderComponent(<ExampleList fetchPage={async () => buildPage([])} />);

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  setOnline(false);

  renderComponent(<ExampleList fetchPage={jest.fn()} />);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('probes the connection on retry while offline', async () => {
  setOnline(false);
  renderComponent(<ExampleList fetchPage={jest.fn()} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('loads the first page on retry after a failure', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue(buildPage(['1']));
  renderComponent(<ExampleList fetchPage={fetchPage} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Row 1')).toBeOnTheScreen();
});

it('keeps loaded rows when a refetch fails', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['1']))
    .mockRejectedValue(new Error());
  renderComponent(<ExampleList fetchPage={fetchPage} />);
  await screen.findByText('Row 1');

  await act(() => queryClient.refetchQueries());
  screen.rerender(<ExampleList fetchPage={fetchPage} />);

  expect(screen.getByText('Row 1')).toBeOnTheScreen();
});

it('loads a failed next page on retry', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['1'], 'cursor'))
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue(buildPage(['2']));
  renderComponent(<ExampleList fetchPage={fetchPage} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
});

it('shows an item once when two pages contain it', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['1', '2'], 'cursor'))
    .mockResolvedValue(buildPage(['2', '3']));

  renderComponent(<ExampleList fetchPage={fetchPage} />);

  await screen.findByText('Row 3');
  expect(screen.getAllByText('Row 2')).toHaveLength(1);
});

it('ignores a layout event that arrives after its row was removed', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['1', '2']))
    .mockResolvedValue(buildPage(['3']));
  renderComponent(<ExampleList fetchPage={fetchPage} />);
  await screen.findByText('Row 2');
  const { onLayout } = screen.root.find(({ props }) => props.index === 1 && props.onLayout).props;

  await act(() => queryClient.refetchQueries());
  await screen.findByText('Row 3');

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
