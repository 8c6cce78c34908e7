import {type ReactElement, useSyncExternalStore} from 'react';

import {getDeviceControls} from './phoneFrame';

const POLL_INTERVAL_MS = 500;

function pollControls(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The latest system notification and the latest item sent to the share sheet. */
export function DeviceOutput(): ReactElement {
  const message = useSyncExternalStore(pollControls, () =>
    getDeviceControls()?.shownMessages.at(-1),
  );
  const sharedItem = useSyncExternalStore(pollControls, () =>
    getDeviceControls()?.sharedItems.at(-1),
  );
  return (
    <>
      {message && (
        <>
          <h2>System notification</h2>
          <button onClick={() => getDeviceControls()?.messageTaps.emit(message)}>
            {message.title}
            <small>{message.body}</small>
          </button>
        </>
      )}
      {sharedItem && <h2>Share sheet</h2>}
      {sharedItem?.fileName ? (
        <a
          download={sharedItem.fileName}
          href={`data:text/csv,${encodeURIComponent(sharedItem.text)}`}>
          {sharedItem.fileName}
        </a>
      ) : (
        <p>{sharedItem?.text}</p>
      )}
    </>
  );
}
