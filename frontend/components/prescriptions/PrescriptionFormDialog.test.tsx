import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCustomer } from '../../../backend/testing/records';
import { backend, network, openApp } from '../../testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('in an empty shop, CYL −1.00 without an axis is not saved, and AXIS shows why', async () => {
  await openApp('/customers', { as: await backend.openShop(), on: 'tablet' });
  await press('Add');
  type('Name', 'Ann Lee');
  type('Phone', '202 555 0143');
  await press('Save');
  await press('Add prescription');
  type('Right CYL', '-1.00');
  await press('Save');

  await screen.findByText('AXIS is required when CYL is not zero');
  expect(screen.getByLabelText('Right AXIS')).toHaveProp('aria-invalid', true);
  expect(network.requests.filter((request) => /^POST .*prescriptions/.test(request))).toEqual([]);
});

test('a minus is entered by touch alone, before or after the digits, or by steps', async () => {
  const owner = await backend.openShop();
  const { id } = await addCustomer(owner);
  await openApp(`/customers?id=${id}`, { as: owner });
  await press('Add prescription');
  type('Right SPH', '2,25');
  await press('Switch plus and minus: Right SPH');
  await press('Switch plus and minus: Right CYL');
  type('Right CYL', `${screen.getByLabelText('Right CYL').props.value}50`);
  type('Right AXIS', '90');
  await press('Same as right');
  await press('Step down: Left SPH');
  await press('Save');

  // Counted, because printing a found element for each failed try takes Jest many seconds.
  await waitFor(() => expect(screen.queryAllByLabelText('Right SPH').length).toBe(0));
  expect((await owner.ok.get(`/customers/${id}/prescriptions`)).items).toMatchObject([
    { r_sph: -2.25, r_cyl: -0.5, r_axis: 90, l_sph: -2.5, l_cyl: -0.5, l_axis: 90 },
  ]);
});
