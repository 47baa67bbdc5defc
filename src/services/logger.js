/** React Native writes the console to the phone's own log, in release builds too. */
export const logger = {
  error(message, error, details = {}) {
    console.error(message, error, details);
  },
};
