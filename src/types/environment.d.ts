/** Babel replaces `process.env.HINOWA_API_URL` with its value at bundle time. */
declare const process: { env: { HINOWA_API_URL?: string } };
