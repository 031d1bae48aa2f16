import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText, CaptionText } from './AppText';
import { IconTile } from './IconTile';
import { InlineRow } from './InlineRow';
import { PressableView } from './PressableView';

/**
 * An icon tile, a title and a subtitle. Given `onPress` it is a button that
 * ends in `trailingIcon`. `aside` follows the title and wraps under it if it has
 * to; `children` stay at the end of the row.
 */
export function IconRow({
  icon,
  tone,
  title,
  titleProps,
  subtitle,
  subtitleProps,
  trailingIcon = 'chevron-right',
  trailingTone,
  aside,
  onPress,
  children,
  style,
  ...containerProps
}) {
  const Container = onPress ? PressableView : View;
  return (
    <Container
      {...containerProps}
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <InlineRow isSpread style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" {...titleProps}>
            {title}
          </AppText>
          {subtitle ? (
            <CaptionText {...subtitleProps}>{subtitle}</CaptionText>
          ) : null}
        </View>
        {aside}
      </InlineRow>
      {children}
      {onPress && <AppIcon name={trailingIcon} tone={trailingTone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacingScale.md,
    minHeight: 52,
    paddingVertical: spacingScale.md,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
