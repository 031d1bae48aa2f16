import '../../test/native/fakeDateTimeDialogs';
import '../../test/native/fakeDocumentPicker';
import '../../test/native/fakeFileSystem';
import '../../test/native/fakeFileViewer';
import { fakeLocalize } from '../../test/native/fakeLocalize';
import '../../test/native/fakeNitroSqlite';
import { fakeRandomValues } from '../../test/native/fakeRandomValues';
import '../../test/native/fakeShare';

const mockEvaluateLibrary = jest.fn();
jest.mock('react-native-html-to-pdf', () => mockEvaluateLibrary('html-to-pdf'));
jest.mock('react-native-pdf', () => mockEvaluateLibrary('pdf'));
jest.mock('react-native-zip-archive', () => mockEvaluateLibrary('zip-archive'));

// An import would be hoisted above mockEvaluateLibrary.
const { nativePlatform } = require('./nativePlatform');

it('evaluates no PDF or zip library on import', () => {
  expect(mockEvaluateLibrary).not.toHaveBeenCalled();
});

it("generates a version 4 UUID from the system's random bytes", () => {
  fakeRandomValues.getRandomBase64.mockReturnValue(btoa('\x11'.repeat(16)));

  expect(nativePlatform.generateId()).toBe(
    '11111111-1111-4111-9111-111111111111',
  );
});

it("returns the device's first preferred locale", () => {
  fakeLocalize.getLocales.mockReturnValue([
    { languageTag: 'ja-JP' },
    { languageTag: 'en-US' },
  ]);

  expect(nativePlatform.getDeviceLocale()).toBe('ja-JP');
});
