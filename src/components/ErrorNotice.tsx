import type {ReactElement} from 'react';

import {Notice} from './Notice';

export function ErrorNotice({message}: {message?: string | null}): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
