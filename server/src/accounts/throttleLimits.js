export const FAILED_SIGN_IN_LIMIT = {
  name: "sign-in",
  limit: 10,
  windowSeconds: 15 * 60,
};

export const FAILED_CODE_LIMIT = { ...FAILED_SIGN_IN_LIMIT, name: "code" };

export const RESET_REQUEST_LIMIT = {
  name: "reset-request",
  limit: 5,
  windowSeconds: 60 * 60,
};

/**
 * Guesses count per email and IP address: an office shares one address, and a
 * stranger's guesses must not lock a traveller out.
 */
export const getThrottleKey = (email, address) => `${email} ${address}`;
