import type { SignIn } from '@optical-shop/domain/accounts';
import type {
  LockScreen,
  MarkedDevice,
  NewSharedDevice,
  PinChange,
  PinSignIn,
  SharedDevice,
} from '@optical-shop/domain/shared-devices';
import { api } from './client';
import { keepDeviceToken } from './device-token';

export async function fetchSharedDevices(): Promise<SharedDevice[]> {
  return (await api.get<{ items: SharedDevice[] }>('/shared-devices')).items;
}

export async function shareThisDevice(device: NewSharedDevice): Promise<void> {
  await keepDeviceToken((await api.post<MarkedDevice>('/shared-devices', device)).device_token);
}

export const withdrawDevice = (id: string): Promise<void> => api.delete(`/shared-devices/${id}`);

export const fetchLockScreen = (): Promise<LockScreen> => api.post('/auth/lock-screen');

export const sendPin = (attempt: PinSignIn): Promise<SignIn> => api.post('/auth/pin', attempt);

export const savePin = (change: PinChange): Promise<void> => api.put('/me/pin', change);

export const reportActivity = (): Promise<void> => api.post('/me/activity');
