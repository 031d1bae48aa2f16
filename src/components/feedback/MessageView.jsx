import { ScrollView, StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

/** An empty, error or result state. `children` are its next steps. */
export function MessageView({ icon, tone, title, message, children }) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} variant="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Fills a screen with centred content, which scrolls if it has to. */
export function CenteredScreen({ children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.screen}
    >
      {children}
    </ScrollView>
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
  screen: { flexGrow: 1, justifyContent: 'center', paddingBottom: 56 },
});
