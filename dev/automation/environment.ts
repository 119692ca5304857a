/** Expo types the values of `process.env` as `any`. */
export const ENVIRONMENT: Partial<Record<string, string>> = process.env;
