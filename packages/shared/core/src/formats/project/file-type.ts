// The app's config loads this file as plain JavaScript, so it has no types or imports.
export const PROJECT_EXTENSION = '.sculpt';
export const PROJECT_MIME_TYPE = 'application/x-sculpt';
