import type {Unsubscribe} from './DeviceServices';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Values emitted while there is no listener go to the next one, as on a cold start. */
export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];
  return {
    emit(value) {
      if (listeners.size === 0) {
        pendingValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingValues.splice(0).forEach(value => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
