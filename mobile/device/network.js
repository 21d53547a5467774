import { addEventListener, configure } from '@react-native-community/netinfo';

// By default the library polls one of Google's addresses. Our own requests tell us all we need.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Says whether there is a network, now and at each change. Returns a function that stops it. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
