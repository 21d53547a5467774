jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The app loads its fonts before the first screen, so icons never load theirs while rendering.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
