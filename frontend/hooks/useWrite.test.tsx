import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';
import { addOrder } from '../../backend/testing/records';
import { FormAmount, FormDay } from '../components/ui/form-fields';
import { FormDialog } from '../components/ui/FormDialog';
import { Text } from '../components/ui/Text';
import { api } from '../services/api/client';
import { backend, network, openScreen, setOnline } from '../testing/app';
import { useCheckedForm } from './useCheckedForm';
import { useWrite } from './useWrite';

const schema = z.object({ amount: z.int().positive(), paid_at: z.string() });

async function openPaymentForm() {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  function PaymentForm() {
    const [open, setOpen] = useState(true);
    const close = () => setOpen(false);
    const form = useCheckedForm(schema, { amount: null, paid_at: '2024-03-10' });
    const send = (input, key) =>
      api.post(`/orders/${order.id}/payments`, { ...input, method: 'cash' }, key);
    const save = useWrite({ send, form, onDone: close });
    if (!open) return <Text>Closed</Text>;
    return (
      <FormDialog title="Pay" form={form} onSubmit={save.run} onClose={close}>
        <FormAmount form={form} name="amount" label="Amount" />
        <FormDay form={form} name="paid_at" label="Day" />
      </FormDialog>
    );
  }
  await openScreen(PaymentForm, { as: owner });
  return async () => (await owner.ok.get(`/orders/${order.id}`)).payments;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (text) => fireEvent.changeText(screen.getByLabelText('Amount'), text);

async function saveAndLoseReply() {
  network.loseReplyTo = /^POST .*payments$/;
  press('Save');
  await screen.findByRole('button', { name: 'Retry' });
}

function turnWheelTo(date) {
  press('Day');
  fireEvent(screen.getByTestId('date-wheel'), 'dateChange', date);
  press('Done');
}

test('a double tap saves once', async () => {
  const payments = await openPaymentForm();
  type('58,90');
  press('Save');
  press('Save');
  await screen.findByText('Closed');
  expect(await payments()).toMatchObject([{ amount: 5890 }]);
});

test('Retry after a lost reply saves once', async () => {
  const payments = await openPaymentForm();
  type('50');
  await saveAndLoseReply();
  press('Retry');
  await screen.findByText('Closed');
  expect(await payments()).toMatchObject([{ amount: 5000 }]);
});

test('Retry sends the form as it stands, checked afresh', async () => {
  const payments = await openPaymentForm();
  type('50');
  jest.spyOn(api, 'post').mockRejectedValueOnce(new Error('It failed'));
  press('Save');
  await screen.findByRole('button', { name: 'Retry' });
  type('');
  press('Retry');
  await waitFor(() => expect(screen.getByLabelText('Amount').props['aria-invalid']).toBe(true));
  type('30');
  press('Retry');
  await screen.findByText('Closed');
  expect(await payments()).toMatchObject([{ amount: 3000 }]);
});

test('a change after a lost reply is not saved as a second payment', async () => {
  const payments = await openPaymentForm();
  type('50');
  await saveAndLoseReply();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  type('60');
  press('Save');
  await screen.findByText(/first attempt was saved/);
  expect(await payments()).toMatchObject([{ amount: 5000 }]);
});

test('the wheel gives the day that it shows, whatever the hour', async () => {
  const payments = await openPaymentForm();
  type('50');
  turnWheelTo(new Date(2024, 1, 29, 23, 59));
  press('Save');
  await screen.findByText('Closed');
  expect(await payments()).toMatchObject([{ paid_at: '2024-02-29' }]);
});

test("the server's complaint about a field shows on the form, and not as a toast", async () => {
  const payments = await openPaymentForm();
  type('50');
  turnWheelTo(new Date(2150, 0, 1));
  press('Save');
  await screen.findByText(/today|future/i);
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  expect(await payments()).toEqual([]);
});

test('an amount is shown back as it was read, and never rounded', async () => {
  await openPaymentForm();
  type('1,234');
  expect(screen.getByText('Read as €1,234.00')).toBeOnTheScreen();
  type('1.2345');
  expect(screen.getByText(/2 decimal/)).toBeOnTheScreen();
});

test('offline, Save is disabled and the typed text stays', async () => {
  await openPaymentForm();
  type('50');
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test('closing a form with typed text asks first', async () => {
  await openPaymentForm();
  type('50');
  press('Close');
  press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  press('Close');
  press('Discard');
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});
