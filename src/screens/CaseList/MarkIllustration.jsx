import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Surface } from '../../components/Surface';
import {
  cornerRadius,
  createThemedStyles,
  spacingScale,
  useThemeColors,
} from '../../theme';

/** Oriai's mark: our line and theirs, converging on an agreement. */
export function MarkIllustration() {
  const styles = useStyles();
  const theme = useThemeColors();
  return (
    <View aria-hidden style={styles.circle}>
      <Surface style={styles.surface}>
        <Svg width={176} height={104}>
          <G
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={5}
          >
            <Path d="M24 24C74 24 80 52 134 52" stroke={theme.accent} />
            <Path
              d="M24 80C74 80 80 52 134 52"
              stroke={theme.tones.teal.text}
            />
            <Circle cx={142} cy={52} r={13} fill={theme.textPrimary} />
            <Path
              d="M136 52l4.5 4.5 8-9"
              stroke={theme.surface}
              strokeWidth={2.5}
            />
          </G>
        </Svg>
      </Surface>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  circle: {
    alignItems: 'center',
    backgroundColor: theme.tones.orange.tint,
    borderRadius: cornerRadius.round,
    height: 150,
    justifyContent: 'center',
    marginBottom: spacingScale.lg,
    width: 150,
  },
  surface: { padding: 0 },
}));
