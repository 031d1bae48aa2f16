import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  MIN_TARGET_SIZE,
  spacingScale,
  useThemeColors,
} from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableView } from './PressableView';

export function TonePill({ icon, tone = 'slate', label }) {
  const theme = useThemeColors();
  return (
    <View style={[styles.pill, { backgroundColor: theme.tones[tone].tint }]}>
      {icon && <AppIcon name={icon} size={14} tone={tone} />}
      <AppText variant="pill" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function PillLink({ onPress, ...pillProps }) {
  return (
    <PressableView
      role="link"
      aria-label={pillProps.label}
      onPress={() => onPress()}
      style={styles.link}
    >
      <TonePill {...pillProps} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: cornerRadius.surface,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: spacingScale.xs,
  },
  link: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
