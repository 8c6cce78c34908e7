import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

/** The id of the record that a form creates. Saving again after a lost response adds no second one. */
export function useClientId(): {clientId: string; renewClientId: () => void} {
  const [clientId, setClientId] = useState(() => createUuid());
  return {clientId, renewClientId: () => setClientId(createUuid())};
}
