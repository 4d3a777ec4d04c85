// Chromium itself logs each refusal and lost connection, which journeys cause on purpose.
const EXPECTED_NETWORK_LOG =
  /^Failed to load resource: (net::ERR_|the server responded with a status of (4\d\d|503))|^WebSocket connection to .* failed/;
const MISSING_FILE_LOG = /status of 404/;

function isUnexpectedError(message) {
  if (message.type() !== "error") return false;
  const isMissingAsset =
    message.location().url.includes("/app/") &&
    MISSING_FILE_LOG.test(message.text());
  return isMissingAsset || !EXPECTED_NETWORK_LOG.test(message.text());
}

/** Adds to `problems` each console error, uncaught exception and request to another host. */
export function recordProblems(context, serverUrl, problems) {
  function checkHost(url) {
    const { host } = new URL(url);
    if (host && host !== new URL(serverUrl).host)
      problems.push(`Request to another host: ${url}`);
  }

  context.on("console", (message) => {
    if (isUnexpectedError(message)) problems.push(message.text());
  });
  context.on("weberror", (webError) => problems.push(webError.error().stack));
  context.on("request", (request) => checkHost(request.url()));
  context.on("page", (page) =>
    page.on("websocket", (socket) => checkHost(socket.url())),
  );
}
