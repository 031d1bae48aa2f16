import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import {
  cornerRadius,
  createThemedStyles,
  useIsMotionReduced,
} from '../../theme';

const HOLD_DURATION_MS = 1400;
const FADE_DURATION_MS = 600;

/** An outline that marks its parent surface for a moment and then fades. */
export function HighlightOutline({ onFinish }) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 0,
      delay: HOLD_DURATION_MS,
      duration: isMotionReduced ? 0 : FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && onFinish());
    return () => animation.stop();
  }, [isMotionReduced, onFinish, opacity]);
  return <Animated.View style={[styles.outline, { opacity }]} />;
}

const useStyles = createThemedStyles(theme => ({
  outline: {
    borderColor: theme.accent,
    borderRadius: cornerRadius.surface,
    borderWidth: 2,
    inset: 0,
    pointerEvents: 'none',
    position: 'absolute',
  },
}));
