import { clientWith, visitorOf } from './accounts';

export const PIN = '4826';

/** A device that a second owner marked, so that the first one's sign-in stays an ordinary one. */
export async function sharedDevice(backend, shop) {
  const marker = await backend.addMember(shop, 'owner');
  const { id, device_token } = await marker.ok.post('/shared-devices', { name: 'Counter' });
  const headers = { 'x-device-token': device_token };
  const post = (url, body = {}) => visitorOf(backend)(url, body, headers);
  const tryPin = ({ user_id }, pin = PIN) => post('/auth/pin', { user_id, pin });
  async function unlock(member) {
    const { body: tokens } = await tryPin(member);
    return { ...clientWith(backend, tokens), tokens };
  }
  return { id, marker, headers, post, tryPin, unlock };
}

export const SHARED_DEVICE_EXAMPLES = {
  'PATCH /me': () => ({ body: { name: 'Ana' } }),
  'PUT /me/pin': () => ({ body: { pin: PIN } }),
  'POST /shared-devices': () => ({ body: { name: 'Counter' } }),
  'DELETE /shared-devices/:id': async (owner, backend) => ({
    params: { id: (await sharedDevice(backend, owner.shop)).id },
  }),
  'POST /auth/lock-screen': async (owner, backend) => ({
    headers: (await sharedDevice(backend, owner.shop)).headers,
  }),
  'POST /auth/pin': async (owner, backend) => {
    await owner.ok.put('/me/pin', { pin: PIN });
    const { headers } = await sharedDevice(backend, owner.shop);
    return { headers, body: { user_id: owner.user_id, pin: PIN } };
  },
};
