import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../theme';
import { Separator } from './Separator';
import { Surface } from './Surface';

/** A surface of rows with a line between each two, under an optional `header`. */
export function RowGroup({ header, children }) {
  return (
    <Surface style={styles.group}>
      {header}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacingScale.xs },
});
