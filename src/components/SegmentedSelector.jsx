import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { groupDigits } from '../domain/numberText';
import {
  cornerRadius,
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  MIN_TARGET_SIZE,
  useIsMotionReduced,
} from '../theme';
import { AppText } from './AppText';
import { PressableView } from './PressableView';
import { Surface } from './Surface';

const SELECTION_DURATION_MS = 180;

/**
 * `options` are `{ value, label, itemCount }`, the count being optional. `role`
 * is `tablist` or `radiogroup`.
 */
export function SegmentedSelector({ role, label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Surface role={role} aria-label={label} style={styles.track}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          itemCount={option.itemCount}
          isTab={role === 'tablist'}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Surface>
  );
}

function Segment({ label, itemCount, isTab, isSelected, onPress }) {
  const styles = useStyles();
  const highlightStyle = useHighlightStyle(isSelected);
  const hasCount = itemCount !== undefined;
  const roleProps = isTab
    ? { role: 'tab', 'aria-selected': isSelected }
    : { role: 'radio', 'aria-checked': isSelected };
  return (
    <PressableView
      {...roleProps}
      aria-label={hasCount ? `${label}, ${itemCount}` : label}
      onPress={onPress}
      style={[styles.segment, !isTab && styles.equalWidth]}
    >
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <AppText
        variant="smallStrong"
        color="textSecondary"
        tone={isSelected ? 'orange' : undefined}
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </AppText>
      {hasCount && (
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          <AppText
            variant="pill"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            color={isSelected ? 'onPrimary' : 'textSecondary'}
          >
            {groupDigits(itemCount)}
          </AppText>
        </View>
      )}
    </PressableView>
  );
}

function useHighlightStyle(isSelected) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(Number(isSelected)));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: Number(isSelected),
      duration: isMotionReduced ? 0 : SELECTION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, isSelected, progress]);
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.88, 1],
  });
  return { opacity: progress, transform: [{ scale }] };
}

const useStyles = createThemedStyles(theme => ({
  track: {
    borderRadius: cornerRadius.control,
    flexDirection: 'row',
    padding: 2,
  },
  segment: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 5,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: 6,
  },
  equalWidth: { flexBasis: 0 },
  highlight: {
    backgroundColor: theme.tones.orange.tint,
    borderRadius: cornerRadius.input,
    inset: 2,
    position: 'absolute',
  },
  badge: {
    alignItems: 'center',
    backgroundColor: theme.surfaceVariant,
    borderRadius: cornerRadius.round,
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  selectedBadge: { backgroundColor: theme.primary },
}));
