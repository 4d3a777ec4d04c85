import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * Starts an SMTP server on loopback that keeps what it receives in `messages`.
 * @param {object} [options]
 * @param {number} [options.port] a free port by default
 * @param {object} [options.smtpOptions] passed to smtp-server, such as `onRcptTo`
 */
export async function startMailCatcher({ port = 0, smtpOptions } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html, date }) => {
        const to = session.envelope.rcptTo[0].address;
        messages.push({ to, subject, text, html, date });
        callback();
      }, callback);
    },
    ...smtpOptions,
  });
  // A client that disconnects mid-message is reported here, and is harmless.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    messages,
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
