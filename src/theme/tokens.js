export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const cornerRadius = {
  input: 12,
  button: 14,
  control: 16,
  surface: 18,
  sheet: 24,
  round: 999,
};

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
// For the title and tabs that stay above the list, which would crowd it out.
export const MAX_FIXED_FONT_SCALE = 1.3;
export const FONT_FAMILY = 'Inter';

/** Centres content at a readable width, with the screen's side margins. */
export const contentColumn = {
  alignSelf: 'center',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: spacingScale.lg,
  width: '100%',
};

function defineTextStyle(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return {
    fontFamily: FONT_FAMILY,
    fontSize,
    fontWeight,
    letterSpacing,
    lineHeight,
  };
}

export const textStyles = {
  display: defineTextStyle(28, 36, '800', -0.5),
  title: defineTextStyle(22, 29, '800', -0.4),
  heading: defineTextStyle(17, 23, '700', -0.2),
  body: defineTextStyle(15, 22, '400'),
  bodyStrong: defineTextStyle(15, 21, '600'),
  bodyBold: defineTextStyle(15, 21, '700'),
  small: defineTextStyle(14, 20, '400'),
  smallStrong: defineTextStyle(14, 20, '600'),
  caption: defineTextStyle(13, 18, '400'),
  captionStrong: defineTextStyle(13, 18, '600'),
  pill: defineTextStyle(12, 16, '700'),
};
