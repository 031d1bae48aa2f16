import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme';
import { AppText } from '../AppText';
import { HeadingText } from '../HeadingText';
import { IconTile } from '../IconTile';

/** An empty, error or result state. `children` are its next steps. */
export function MessageView({ icon, tone, title, message, children }) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} variant="large" />
      <View style={styles.text}>
        <HeadingText isCentered>{title}</HeadingText>
        <AppText variant="small" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacingScale.md,
    maxWidth: 400,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.xxl,
    width: '100%',
  },
  text: { alignSelf: 'stretch', gap: 6, marginBottom: 6 },
});
