import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { HeadingText } from '../../components/HeadingText';
import { spacingScale } from '../../theme';

export function TitledGroup({ title, children }) {
  return (
    <View style={styles.section}>
      <HeadingText>{title}</HeadingText>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.sm, paddingTop: 2 },
});
