import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacingScale } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableView } from './PressableView';

export function LinkButton({ label, icon, onPress, style, ...pressableProps }) {
  return (
    <PressableView
      aria-label={label}
      {...pressableProps}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <AppIcon name={icon} size={16} tone="orange" />}
      <AppText variant="captionStrong" tone="orange">
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacingScale.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
  },
});
