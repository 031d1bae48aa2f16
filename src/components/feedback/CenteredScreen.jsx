import { ScrollView, StyleSheet } from 'react-native';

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
  screen: { flexGrow: 1, justifyContent: 'center', paddingBottom: 56 },
});
