import { fileURLToPath } from "node:url";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const webDirectory = fileURLToPath(new URL("../../app/dist", import.meta.url));

try {
  const settings = readSettings(process.env);
  const { context, port, stop } = await startServer({ settings, webDirectory });
  context.log.info({ host: settings.host, port }, "listening");

  // npm forwards a terminal's signal, so the same one can arrive twice.
  let shutdown;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      shutdown ??= stop().then(() => process.exit(0));
    });
  }
} catch (error) {
  console.error(
    error.code === "EADDRINUSE"
      ? `Port ${error.port} is in use: stop the program that holds it, or set PORT.`
      : error.message,
  );
  process.exit(1);
}
