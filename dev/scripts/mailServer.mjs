import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_HOST, startHttpServer } from "./localServer.mjs";

const parseMail = async (stream) => {
  const { to, subject, text } = await simpleParser(stream);
  return {
    recipient: to.text,
    subject,
    text,
    code: text.match(/\b\d{6}\b/)?.[0],
  };
};

/** Receives mail at `smtpUrl` and lists it as JSON at `inboxUrl`, oldest first. */
export const startMailServer = async ({ onMail } = {}) => {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      const mail = await parseMail(stream);
      mails.push(mail);
      onMail?.(mail);
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, "listening");

  const inbox = await startHttpServer((request, response) => {
    const { origin = "" } = request.headers;
    if (/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) {
      response.setHeader("Access-Control-Allow-Origin", origin);
    }
    response
      .setHeader("Content-Type", "application/json")
      .end(JSON.stringify(mails));
  });

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    inboxUrl: inbox.url,
    stop: () => {
      smtpServer.close();
      inbox.stop();
    },
  };
};
