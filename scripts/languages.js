export const LANGUAGES = ['pl', 'en'];
