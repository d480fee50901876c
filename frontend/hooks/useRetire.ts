import { patchCustomer, removeCustomer } from '../services/api/customers';
import { patchDoctor, removeDoctor } from '../services/api/doctors';
import { patchItem, removeItem } from '../services/api/inventory';
import { keepCustomer } from './customers';
import { keepDoctor } from './doctors';
import { keepItem } from './inventory';
import { afterWrite } from './topics';
import { useWrite, type Write } from './useWrite';

const SET_ACTIVE = {
  customer: (id: string, active: boolean) => patchCustomer(id, { active }).then(keepCustomer),
  doctor: (id: string, active: boolean) => patchDoctor(id, { active }).then(keepDoctor),
  item: (id: string, active: boolean) => patchItem(id, { active }).then(keepItem),
};
const REMOVE = { customer: removeCustomer, doctor: removeDoctor, item: removeItem };

type Kind = keyof typeof REMOVE;

export function useSetActive(kind: Kind, id: string, onDone: () => void): Write<boolean> {
  const send = (active: boolean): Promise<void> => SET_ACTIVE[kind](id, active);
  return useWrite({ send, refresh: afterWrite[kind], onDone });
}

export function useRemove(kind: Kind, id: string, onDone: () => void): Write<void> {
  return useWrite({ send: () => REMOVE[kind](id), refresh: afterWrite[kind], onDone });
}
