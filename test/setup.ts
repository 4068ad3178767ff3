import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-reanimated', () => jest.requireActual('./reanimated.mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// The preset's mock would record each of React's calls, several for every rendered component.
performance.now = Date.now;

// Hermes lacks these APIs, so code that calls one must fail here too.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.Locale;
delete Intl.supportedValuesOf;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;

// A console warning or error fails the test that caused it.
const consoleMessages = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
