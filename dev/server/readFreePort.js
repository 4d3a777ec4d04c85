import { once } from "node:events";
import net from "node:net";

/** Reads a port from the environment, and throws when it cannot be listened on. */
export async function readFreePort(variable, defaultPort) {
  const port = Number(process.env[variable] ?? defaultPort);
  const probe = net.createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch (cause) {
    throw new Error(
      `Port ${port} is in use: stop the program that holds it, or set ${variable} to another port.`,
      { cause },
    );
  }
  await once(probe.close(), "close");
  return port;
}
