import { once } from "node:events";
import http from "node:http";
import { createProxyServer } from "http-proxy-3";

const EXPO_PATH =
  /^\/(app|assets|_expo|expo-dev-plugins|hot|message|logs|symbolicate|inspector|favicon\.ico)\b|^[^?]*\.(bundle|map)\b/;

/**
 * Puts the API, Expo and the mail page on one origin, as the release server does
 * for the API and the web build.
 * @returns {Promise<() => void>} stops the gateway
 */
export async function startGateway({
  host,
  port,
  apiUrl,
  expoUrl,
  serveMailPage,
}) {
  const proxy = createProxyServer();
  proxy.on("error", (error, request, response) => response.destroy());
  const getProxyOptions = ({ url }) => ({
    target: EXPO_PATH.test(url) ? expoUrl : apiUrl,
  });

  const server = http.createServer((request, response) => {
    if (request.url === "/mail") serveMailPage(response);
    else proxy.web(request, response, getProxyOptions(request));
  });
  server.on("upgrade", (request, socket, head) =>
    proxy.ws(request, socket, head, getProxyOptions(request)),
  );
  await once(server.listen(port, host), "listening");
  return () => server.close();
}
