import { getLocales } from 'expo-localization';

const [{ languageCode, regionCode }] = getLocales();

export const locale = { language: languageCode, region: regionCode };
