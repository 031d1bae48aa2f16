import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme';
import { AppIcon } from './AppIcon';
import { PressableView } from './PressableView';

export function IconOnlyButton({
  icon,
  label,
  isSubtle = false,
  isDisabled = false,
  onPress,
  style,
}) {
  return (
    <PressableView
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <AppIcon
        name={icon}
        size={isSubtle ? 20 : 24}
        color={isSubtle ? 'textSecondary' : 'textPrimary'}
      />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
  },
});
