export const APP_NAME = 'Shelfpeek';
