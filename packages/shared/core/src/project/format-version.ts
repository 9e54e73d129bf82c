/** The project format that this version writes, and the newest that it reads. */
export const FORMAT_VERSION = 2;
