/** Languages of the user interface. */
export const INTERFACE_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'tr'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Languages in which the matcher reads ingredient lists. */
export const LABEL_LANGUAGES = [...INTERFACE_LANGUAGES, 'nl', 'pt'] as const;
