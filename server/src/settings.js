import * as z from "zod";

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

function isSecureOrigin(address) {
  const { protocol, hostname, pathname } = new URL(address);
  const isSecure = protocol === "https:" || LOOPBACK_HOSTNAME.test(hostname);
  return isSecure && pathname === "/";
}

const SETTINGS = {
  databaseUrl: {
    variable: "DATABASE_URL",
    expected: "a PostgreSQL URL such as postgres://user@host/database",
    schema: z.string().regex(/^postgres(ql)?:\/\//),
  },
  jwtSecret: {
    variable: "JWT_SECRET",
    expected: `at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`,
    schema: z
      .string()
      .min(MIN_SECRET_LENGTH)
      .refine((text) => new Set(text).size >= MIN_SECRET_DISTINCT_CHARACTERS),
  },
  publicUrl: {
    variable: "PUBLIC_URL",
    expected: "an https URL with no path (http is allowed on loopback only)",
    schema: z
      .url({ protocol: /^https?$/, abort: true })
      .refine(isSecureOrigin)
      .transform((address) => new URL(address).origin),
  },
  smtpUrl: {
    variable: "SMTP_URL",
    expected: "a URL such as smtps://user:password@host:465",
    schema: z.url({ protocol: /^smtps?$/ }),
  },
  mailFrom: {
    variable: "MAIL_FROM",
    expected: 'a sender such as "Portolan <safety@example.com>"',
    schema: z.string().regex(/^.*\S@\S.*$/),
  },
  port: {
    variable: "PORT",
    expected: "an integer from 0 to 65535",
    schema: z.coerce.number().int().min(0).max(65535).default(3000),
  },
  host: {
    variable: "HOST",
    expected: "an address to listen on",
    schema: z.string().default("127.0.0.1"),
  },
  trustProxy: {
    variable: "TRUST_PROXY",
    expected: "the number of reverse proxies in front of the server, such as 1",
    schema: z.coerce.number().int().min(0).default(0),
  },
  mapTileUrl: {
    variable: "MAP_TILE_URL",
    expected:
      "a URL template such as https://tiles.example.com/{z}/{x}/{y}.png",
    schema: z
      .url({ protocol: /^https?$/ })
      .includes("{z}")
      .includes("{x}")
      .includes("{y}")
      .nullable()
      .default(null),
  },
  logLevel: {
    variable: "LOG_LEVEL",
    expected: "one of silent, fatal, error, warn, info, debug, trace",
    schema: z
      .enum(["silent", "fatal", "error", "warn", "info", "debug", "trace"])
      .default("info"),
  },
};

/**
 * Reads and validates settings. Throws one sentence per bad variable, without its value.
 * @param {Record<string, string|undefined>} environment
 * @param {string[]} [names] the settings to read; all by default
 */
export function readSettings(environment, names = Object.keys(SETTINGS)) {
  const settings = {};
  const problems = [];
  for (const name of names) {
    const { variable, expected, schema } = SETTINGS[name];
    const value = environment[variable]?.trim() || undefined;
    const result = schema.safeParse(value);
    if (result.success) {
      settings[name] = result.data;
    } else {
      const state = value === undefined ? "missing" : "invalid";
      problems.push(`${variable} is ${state}: set it to ${expected}.`);
    }
  }
  if (problems.length > 0) throw new Error(problems.join("\n"));
  return settings;
}
