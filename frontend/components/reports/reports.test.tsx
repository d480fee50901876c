import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { addDoctor, addItem, addOrder, lineOf } from '../../../backend/testing/records';
import { backend, openApp, openScreen } from '../../testing/app';
import { BarChart } from '../chart/BarChart';
import { Change } from './Change';

test.each(['phone', 'tablet'])(
  'on a %s the four reports draw, and a statement prints',
  async (on) => {
    const owner = await backend.openShop();
    const doctor = await addDoctor(owner, { name: 'Dr <b>Okafor</b>', commission_pct: 12.25 });
    const item = await addItem(owner, { name: 'Aviator' });
    const { day } = await addOrder(owner, {
      doctor_id: doctor.id,
      lines: [lineOf(item, 2)],
      discount: 2000,
    });
    await openApp(`/reports?from=${day}&to=${day}`, { as: owner, on });
    const open = (headline) => fireEvent.press(screen.getByText(headline));

    expect(await screen.findByLabelText(/^Revenue by day\..*198\.00/)).toBeOnTheScreen();
    open('in stock');
    expect(await screen.findByLabelText('Top sellers, in units. Aviator: 2')).toBeOnTheScreen();
    open('new');
    expect(await screen.findByLabelText(/^Top customers by spend\..*198\.00/)).toBeOnTheScreen();
    open('in commission');
    fireEvent.press(await screen.findByRole('button', { name: /^Statement for/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Print' }));

    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    const { html } = jest.mocked(printAsync).mock.lastCall[0];
    expect(html).toMatch(/12[.,]25%.*24[.,]26/s);
    expect(html).not.toMatch(/<b>|Customer \d/);
  },
);

test('a chart reads its highest bar until another is tapped', async () => {
  const bars = [
    { key: 'a', name: 'Cases', value: -2 },
    { key: 'b', name: 'Frames', value: 7 },
  ];
  await openScreen(() => <BarChart title="Units" unit="count" empty="None" bars={bars} />, {
    as: await backend.openShop(),
  });
  const reading = within(await screen.findByTestId('chart-reading'));
  expect(reading.getByText('Highest: Frames')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByTestId('bar')[0]);
  expect(screen.getByTestId('chart-reading')).toHaveTextContent('Cases-2');
});

test('a change has a direction, and no percentage of nothing', async () => {
  const Changes = () =>
    [
      [150, 100],
      [75, 100],
      [5, 5],
      [5, 0],
    ].map(([now, before], key) => <Change key={key} now={now} before={before} />);
  await openScreen(Changes, { as: await backend.openShop() });
  expect(await screen.findByLabelText(/^Up 50\s?%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Down 25\s?%/)).toBeOnTheScreen();
  expect(screen.getByText('No change')).toBeOnTheScreen();
  expect(screen.getByText('None before')).toBeOnTheScreen();
});
