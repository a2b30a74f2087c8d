import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// Native modules that jest-expo does not cover, each replaced by the mock that its library ships.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// A slow machine can take seconds over a screen's first render.
configure({ asyncUtilTimeout: 20_000 });
