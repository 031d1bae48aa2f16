import { ActivityIndicator, View } from 'react-native';
import { cornerRadius, createThemedStyles, useThemeColors } from '../../theme';
import { CaptionText } from '../AppText';
import { CenteredScreen } from './CenteredScreen';
import { MessageView } from './MessageView';

/** Long work. `percent` is 0 to 100, or absent where it can't be known. */
export function ProgressView({ percent, ...messageProps }) {
  const styles = useStyles();
  const theme = useThemeColors();
  return (
    <CenteredScreen>
      <MessageView tone="orange" {...messageProps}>
        {percent === undefined ? (
          <ActivityIndicator
            accessibilityLabel={messageProps.title}
            color={theme.accent}
          />
        ) : (
          <>
            <View
              accessible
              role="progressbar"
              aria-label={messageProps.title}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
            <CaptionText aria-hidden>{percent}%</CaptionText>
          </>
        )}
      </MessageView>
    </CenteredScreen>
  );
}

const useStyles = createThemedStyles(theme => ({
  track: {
    backgroundColor: theme.border,
    borderRadius: cornerRadius.round,
    overflow: 'hidden',
    width: '80%',
  },
  bar: { backgroundColor: theme.accent, height: 8 },
}));
