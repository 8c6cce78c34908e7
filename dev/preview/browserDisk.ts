import type {Disk} from '../standIns/storage';

export const browserDisk: Disk = {
  keys: () => Object.keys(localStorage),
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
};
