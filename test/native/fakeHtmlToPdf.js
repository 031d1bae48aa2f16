// Follows HtmlToPdfModule.kt and HtmlToPdf.mm in react-native-html-to-pdf.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { fakeDevice } from './fakeDevice';
import { registerNativeModule } from './nativeModules';

export const RENDERED_BASE64 = btoa('%PDF-1.4');

// Android's File.createTempFile adds a random number to the name.
const FILE_SUFFIX = Platform.select({ ios: '.pdf', android: '5081736.pdf' });

export const fakeHtmlToPdf = registerNativeModule('HtmlToPdf', {
  async convert({ fileName, base64 }) {
    const filePath = join(
      fakeDevice.temporaryDirectory,
      fileName + FILE_SUFFIX,
    );
    writeFileSync(filePath, RENDERED_BASE64, 'base64');
    return {
      filePath,
      numberOfPages: '1',
      base64: base64 ? RENDERED_BASE64 : '',
    };
  },
});
