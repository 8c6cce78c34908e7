import {ApiClient} from './ApiClient';
import {pollUntil} from './pollUntil';

export interface ServerUrls {
  apiUrl: string;
  inboxUrl: string;
}

/** Returns the tokens of the sign-in mails to `email`, or to anyone, oldest first. */
export async function listLinkTokens(inboxUrl: string, email?: string): Promise<string[]> {
  const query = new URLSearchParams(email ? {'to.address': email} : {});
  const mails = await new ApiClient(inboxUrl).get<{text: string}[]>(`/api/email?${query}`);
  return mails.flatMap(mail => /\/auth\/open\?token=(\w+)/.exec(mail.text)?.[1] ?? []);
}

export async function requestLinkToken(
  {apiUrl, inboxUrl}: ServerUrls,
  email: string,
): Promise<string> {
  const previousCount = (await listLinkTokens(inboxUrl, email)).length;
  await new ApiClient(apiUrl).post('/auth/link', {email});
  return pollUntil(
    `a mail to ${email}`,
    async () => (await listLinkTokens(inboxUrl, email))[previousCount],
  );
}

/** Signs in through the real link flow and returns a client with the new session. */
export async function signInUser(urls: ServerUrls, email: string): Promise<ApiClient> {
  const token = await requestLinkToken(urls, email);
  const session = await new ApiClient(urls.apiUrl).post<{token: string}>('/auth/verify', {token});
  return new ApiClient(urls.apiUrl, session.token);
}
