// Guards the settings in android/ and ios/ that a new or upgraded library can
// break without failing a build.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';

const resolveProjectPath = path => join(__dirname, '../..', path);
const readText = path => readFileSync(resolveProjectPath(path), 'utf8');

function listFiles(directory, extension) {
  return readdirSync(resolveProjectPath(directory)).filter(name =>
    name.endsWith(extension),
  );
}

const PACKAGE_DIRECTORIES = Object.keys(dependencies).map(
  name => `node_modules/${name}`,
);
const TEXT_FONTS = listFiles('assets/fonts', '.ttf');

describe('Android', () => {
  const releaseManifests = [
    'android/app/src/release/AndroidManifest.xml',
    'android/app/src/main/AndroidManifest.xml',
    ...PACKAGE_DIRECTORIES.map(
      directory => `${directory}/android/src/main/AndroidManifest.xml`,
    ).filter(path => existsSync(resolveProjectPath(path))),
  ].map(readText);

  /** The names of the `tagName` elements that survive the manifest merge. */
  function listMergedNames(tagName) {
    const getName = element => /android:name="(.+?)"/.exec(element)[1];
    const elements = releaseManifests
      .join('')
      .match(new RegExp(`<${tagName}\\s[^>]+>`, 'g'));
    const removedNames = elements
      .filter(element => element.includes('tools:node="remove"'))
      .map(getName);
    return elements.map(getName).filter(name => !removedNames.includes(name));
  }

  it('requests no permission in a release build', () => {
    expect(listMergedNames('uses-permission')).toEqual([]);
  });

  it('registers the file providers of the viewer and the share sheet only', () => {
    expect(listMergedNames('provider')).toEqual([
      'com.vinzscam.reactnativefileviewer.FileProvider',
      '.RNShareFileProvider',
    ]);
  });

  it('does not log the HTML of a PDF', () => {
    const source = readText(
      'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    );

    expect(source).not.toMatch(/Log\..*\$\{?(options|htmlString)/);
  });

  it.each(TEXT_FONTS)('has %s in the font family', fileName => {
    const resourceName = fileName
      .toLowerCase()
      .replace('-', '_')
      .replace('.ttf', '');

    expect(readText('android/app/src/main/res/font/inter.xml')).toContain(
      `"@font/${resourceName}"`,
    );
  });
});

describe('iOS', () => {
  const iconFonts = listFiles(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    '.ttf',
  );

  it.each([...TEXT_FONTS, ...iconFonts])('registers the font %s', fileName => {
    expect(readText('ios/Oriai/Info.plist')).toContain(
      `<string>${fileName}</string>`,
    );
  });

  it.each(TEXT_FONTS)('copies %s into the app', fileName => {
    expect(readText('ios/Oriai.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Resources */,`,
    );
  });
});
