/** The longest name that the server accepts for any record. */
export const NAME_MAX_LENGTH = 120;
