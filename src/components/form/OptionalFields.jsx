import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../theme';
import { LinkButton } from '../LinkButton';

/** Keeps the fields `names` behind a link until it is pressed or one has a value. */
export function OptionalFields({ control, names, label, children }) {
  const hasValue = useWatch({
    control,
    name: names,
    compute: values => values.some(Boolean),
  });
  const [isExpanded, setIsExpanded] = useState(hasValue);
  if (hasValue && !isExpanded) {
    setIsExpanded(true);
  }
  if (isExpanded) {
    return children;
  }
  return (
    <LinkButton
      icon="plus"
      label={label}
      onPress={() => setIsExpanded(true)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacingScale.sm },
});
