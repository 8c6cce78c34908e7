import {type ReactElement, useState, useTransition} from 'react';

import {listLinkTokens, requestLinkToken} from '../client/signIn';
import {DEMO_LOGINS} from '../demo/logins';
import {TOKEN_KEY} from '../standIns/storage';
import {getDeviceControls, restartApp} from './phoneFrame';

const URLS = {apiUrl: '/api', inboxUrl: '/inbox'};

function openSignInLink(token: string): void {
  getDeviceControls()?.links.emit(`fillrun://auth/open?token=${token}`);
}

async function signInAs(email: string): Promise<void> {
  const token = await requestLinkToken(URLS, email);
  localStorage.removeItem(TOKEN_KEY);
  await restartApp();
  openSignInLink(token);
}

async function openLatestLink(): Promise<void> {
  const token = (await listLinkTokens(URLS.inboxUrl)).at(-1);
  if (!token) {
    throw new Error('The inbox holds no sign-in mail.');
  }
  openSignInLink(token);
}

export function DemoLogins(): ReactElement {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState('');

  function runAction(action: () => Promise<void>): void {
    setErrorMessage('');
    startTransition(() => action().catch((error: Error) => setErrorMessage(error.message)));
  }

  return (
    <>
      <h2>Sign in as</h2>
      {Object.values(DEMO_LOGINS).map(({email, displayName, description}) => (
        <button key={email} disabled={isPending} onClick={() => runAction(() => signInAs(email))}>
          {displayName}
          <small>{description}</small>
        </button>
      ))}
      <h2>Mail</h2>
      <button disabled={isPending} onClick={() => runAction(openLatestLink)}>
        Open the latest sign-in link
      </button>
      <a href={`${URLS.inboxUrl}/`} target="_blank">
        Open the inbox
      </a>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
