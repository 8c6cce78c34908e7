export interface MailInbox {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server whose messages can be read in a browser and over HTTP. */
export async function startMailInbox(ports: {
  smtpPort: number;
  inboxPort: number;
}): Promise<MailInbox> {
  // maildev is published as an ES module only.
  const {MailDev} = await import('maildev');
  const mailDev = new MailDev({
    smtp: ports.smtpPort,
    web: ports.inboxPort,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    basePathname: '/inbox',
    silent: true,
  });
  await mailDev.start();
  return {url: `http://127.0.0.1:${ports.inboxPort}/inbox`, stop: () => mailDev.stop()};
}
