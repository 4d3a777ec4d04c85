import { readDocumentBytes } from "../cap/xml.js";

const MAX_REDIRECTS = 3;
const HEADERS = {
  Accept:
    "application/cap+xml, application/atom+xml, application/rss+xml, */*;q=0.5",
  "User-Agent": "Portolan",
};

/**
 * A feed's content is a third party's, so a link or redirect may not lead the
 * server to any host or port but the feed's own, nor from https to http.
 */
function resolveOnFeedHost(reference, baseUrl) {
  const url = new URL(reference, baseUrl);
  if (url.host !== baseUrl.host || !/^https?:$/.test(url.protocol)) {
    throw new Error(`${url} is not on the feed's host, ${baseUrl.host}`);
  }
  if (baseUrl.protocol === "https:") url.protocol = "https:";
  return url;
}

async function fetchBytes(url, signal, redirectCount = 0) {
  const response = await fetch(url, {
    signal,
    headers: HEADERS,
    redirect: "manual",
  });
  if (response.status === 200) return readDocumentBytes(response.body);

  await response.body?.cancel();
  const location = response.headers.get("Location");
  if (!location) throw new Error(`HTTP status ${response.status}`);
  if (redirectCount === MAX_REDIRECTS) {
    throw new Error(`more than ${MAX_REDIRECTS} redirects`);
  }
  return fetchBytes(
    resolveOnFeedHost(location, url),
    signal,
    redirectCount + 1,
  );
}

/**
 * Downloads `reference`, a URL that may be relative to `feedUrl`.
 * @param {number} timeoutMs covers redirects and the body
 */
export async function downloadDocument(reference, feedUrl, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetchBytes(
      resolveOnFeedHost(reference, new URL(feedUrl)),
      signal,
    );
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the reason in `cause`.
    const reason = signal.aborted
      ? `timeout after ${timeoutMs} ms`
      : (error.cause?.code ?? error.message);
    throw new Error(`download failed: ${reason}`, { cause: error });
  }
}
