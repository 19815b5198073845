import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-localization', () => ({
    useLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
    useCalendars: () => [{ timeZone: 'Europe/Paris' }],
}));
