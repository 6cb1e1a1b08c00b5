export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_PRICE_LEK = 1_000_000;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 15_000;
