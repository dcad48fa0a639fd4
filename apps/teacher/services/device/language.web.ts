// expo-localization works out currencies and separators too, which takes a slow phone a tenth of a second.
export const deviceLanguage = () => navigator.language.split('-')[0];
