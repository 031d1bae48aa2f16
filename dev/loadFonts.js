import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldUrl from '../assets/fonts/Inter-Bold.ttf';
import extraBoldUrl from '../assets/fonts/Inter-ExtraBold.ttf';
import regularUrl from '../assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../assets/fonts/Inter-SemiBold.ttf';

// PostScript names of the Japanese sans-serif on macOS, Linux and Windows.
const JAPANESE_REGULAR =
  'local(HiraginoSans-W3), local(NotoSansCJKjp-Regular), local(YuGothic-Medium)';
const JAPANESE_BOLD =
  'local(HiraginoSans-W6), local(NotoSansCJKjp-Bold), local(YuGothic-Bold)';

const TEXT_FONTS = [
  { weight: '400', url: regularUrl, japaneseSource: JAPANESE_REGULAR },
  { weight: '600', url: semiBoldUrl, japaneseSource: JAPANESE_BOLD },
  { weight: '700', url: boldUrl, japaneseSource: JAPANESE_BOLD },
  { weight: '800', url: extraBoldUrl, japaneseSource: JAPANESE_BOLD },
];

function addFontFace(family, source, descriptors) {
  const fontFace = new FontFace(family, source, descriptors);
  document.fonts.add(fontFace);
  return fontFace;
}

function loadTextFont({ weight, url, japaneseSource }) {
  // The app names one family, so the fallback joins it. The browser tries the
  // faces of a family in reverse order.
  addFontFace('Inter', japaneseSource, { weight });
  return addFontFace('Inter', `url("${url}")`, { weight }).load();
}

export function loadFonts() {
  return Promise.all([
    ...TEXT_FONTS.map(loadTextFont),
    addFontFace('MaterialDesignIcons', `url("${iconFontUrl}")`).load(),
  ]);
}
