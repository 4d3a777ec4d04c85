import {
  getSampleEmail,
  SAMPLE_MEMBER_KEYS,
  SAMPLE_PASSWORD,
} from "./accounts.js";

async function sendRequest(url, { method, body, token }) {
  const isJpeg = Buffer.isBuffer(body);
  const response = await fetch(url, {
    method,
    body: isJpeg ? body : JSON.stringify(body),
    headers: {
      "Content-Type": isJpeg ? "image/jpeg" : "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${method} ${url}: ${reply.error.message}`);
  return reply;
}

async function signInMember(serverUrl, memberKey) {
  const postAnonymously = (path, body) =>
    sendRequest(serverUrl + path, { method: "POST", body });
  const { user, refreshToken } = await postAnonymously("/auth/login", {
    email: getSampleEmail(memberKey),
    password: SAMPLE_PASSWORD,
    deviceKind: "phone",
  });

  async function request(method, path, body) {
    const { token } = await postAnonymously("/auth/refresh", { refreshToken });
    return sendRequest(serverUrl + path, { method, body, token });
  }
  return { ...user, request };
}

/**
 * Signs in the sample members, leaving out any that a developer has since
 * deactivated or given another password.
 * @returns users by key, each with `request(method, path, body)`; a Buffer body is a JPEG
 */
export async function signInSampleMembers(serverUrl) {
  const members = {};
  await Promise.allSettled(
    SAMPLE_MEMBER_KEYS.map(async (key) => {
      members[key] = await signInMember(serverUrl, key);
    }),
  );
  return members;
}
