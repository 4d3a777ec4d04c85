import * as z from "zod";
import {
  DEVICE_IDLE_LIMIT_MS,
  FEATURES,
  LOCALES,
  MIN_PASSWORD_LENGTH,
  parsePhone,
  PASSWORD_CODE_LENGTH,
  ROLES,
} from "../accounts.js";
import {
  allowBlank,
  COUNTRY_CODES,
  countrySchema,
  createTextSchema,
  describeViolation,
} from "../fields.js";

const MAX_PASSWORD_LENGTH = 1024;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .refine(
    (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    describeViolation("invalid_email", "Must be an email address"),
  );

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** An international number in any usual spelling, parsed to E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .overwrite((text) => text.replace(/[\s\p{Cf}]/gu, ""))
  .refine(
    (text) => parsePhone(text)?.isPossible(),
    describeViolation(
      "invalid_phone",
      "Must be an international number, such as +33 1 99 00 12 34",
    ),
  )
  .transform((text) => parsePhone(text).number);

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  deviceKind: z.enum(Object.keys(DEVICE_IDLE_LIMIT_MS)).default("browser"),
});

/** An invitation or reset code, in any letter case and with any separators. */
const passwordCodeSchema = z
  .string()
  .min(1)
  .max(100)
  .toUpperCase()
  .overwrite((text) =>
    text
      .replace(/[^0-9A-Z]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .refine(
    (code) => code.length === PASSWORD_CODE_LENGTH,
    describeViolation(
      "invalid_code",
      `Must have ${PASSWORD_CODE_LENGTH} letters and digits`,
    ),
  );

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const setPasswordSchema = z.object({
  email: emailSchema,
  code: passwordCodeSchema,
  password: passwordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: loginSchema.shape.password,
  password: passwordSchema,
});

export const refreshSchema = z.object({ refreshToken: createTextSchema(200) });

export const callbackNumberSchema = z.object({
  phone: allowBlank(phoneSchema),
});

export const profileSchema = z
  .object({
    locale: z.enum(LOCALES),
    followedCountries: z
      .array(countrySchema)
      .max(COUNTRY_CODES.length)
      .transform((codes) => [...new Set(codes)]),
    pushToken: createTextSchema(4096).nullable(),
    phone: phoneSchema.nullable(),
  })
  .partial();

export const organisationSchema = z.object({
  name: createTextSchema(200),
  assistancePhone: phoneSchema,
});

export const featuresSchema = z.partialRecord(z.enum(FEATURES), z.boolean());

export const newMemberSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema(200)
    .overwrite((name) => name.replace(/\s+/g, " "))
    .refine(
      (name) => !/\p{Cc}/u.test(name),
      describeViolation(
        "invalid_character",
        "Must not contain a control character",
      ),
    ),
  role: z.enum(ROLES).default("traveller"),
  locale: z.enum(LOCALES).default("en"),
  phone: allowBlank(phoneSchema),
  features: featuresSchema.default({}),
});
