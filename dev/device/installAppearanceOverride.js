import { Appearance } from 'react-native';

/** Adds `Appearance.setColorScheme`, which react-native-web lacks. */
export function installAppearanceOverride() {
  Appearance.setColorScheme = colorScheme => {
    document.body.style.colorScheme =
      colorScheme === 'unspecified' ? '' : colorScheme;
  };
}
