import { View } from 'react-native';
import {
  cornerRadius,
  createThemedStyles,
  MIN_TARGET_SIZE,
  spacingScale,
} from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableView } from './PressableView';

/** `role` is `radio` or `checkbox` with `isSelected`, and `button` without. */
export function ChoiceChip({ label, icon, role, isSelected, onPress }) {
  const styles = useStyles();
  const tone = isSelected ? 'orange' : undefined;
  const iconName = isSelected ? 'check' : icon;
  return (
    <PressableView
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <AppIcon name={iconName} size={16} tone={tone} />}
        <AppText
          variant="smallStrong"
          color="textBody"
          tone={tone}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </PressableView>
  );
}

const useStyles = createThemedStyles(theme => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
  chip: {
    alignItems: 'center',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderRadius: cornerRadius.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacingScale.xs,
    paddingHorizontal: 13,
    paddingVertical: spacingScale.sm,
  },
  selected: {
    backgroundColor: theme.tones.orange.tint,
    borderColor: theme.accent,
  },
}));
