import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme';
import { IconRow } from '../IconRow';
import { Separator } from '../Separator';
import { SheetLayout } from './SheetLayout';

/**
 * Resolves to the `value` of the chosen item. An item's other fields are
 * IconRow props, and `hasSeparator` draws a line above it.
 */
export function MenuSheet({ items, cancelLabel, onClose, ...layoutProps }) {
  return (
    <SheetLayout
      {...layoutProps}
      secondary={cancelLabel && { label: cancelLabel, onPress: onClose }}
    >
      <View>
        {items.map(({ value, hasSeparator, ...rowProps }) => (
          <Fragment key={value}>
            {hasSeparator && <Separator style={styles.separator} />}
            <IconRow
              {...rowProps}
              onPress={() => onClose(value)}
              style={styles.row}
            />
          </Fragment>
        ))}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7 },
  separator: { marginVertical: spacingScale.sm },
});
