import { format } from 'node:util';

// A warning from React or a library fails the test that caused it.
const messages = [];

// react-native-modal 13 uses this API for every sheet.
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;

function recordMessage(...parameters) {
  const message = format(...parameters);
  if (!EXPECTED_WARNING.test(message)) {
    messages.push(message);
  }
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${messages.splice(0).join('\n')}`,
    );
  }
});
