import { Pressable, StyleSheet } from 'react-native';
import { useIsMotionReduced } from '../theme';

/** A Pressable with the app's pressed state. Its default role is button. */
export function PressableView({ style, ...pressableProps }) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.985 }] },
});
