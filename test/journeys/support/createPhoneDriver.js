/** Drives a page's simulated phone; see INITIAL_PHONE_STATE for its state. */
export const createPhoneDriver = (page) => ({
  getState: () => page.evaluate(() => window.simulatedPhone.getState()),
  setState: (changes) =>
    page.evaluate((state) => window.simulatedPhone.setState(state), changes),
  advanceClock: (durationMs) =>
    page.evaluate(
      (deltaMs) =>
        window.simulatedPhone.setState(({ clockOffsetMs }) => ({
          clockOffsetMs: clockOffsetMs + deltaMs,
        })),
      durationMs,
    ),
});
