/** Keeps an open conversation current. */
export const CONVERSATION_POLLING = { refetchInterval: 20_000 };
