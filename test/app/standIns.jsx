import { Text, View } from 'react-native';

export function PdfView({ path, onError }) {
  return (
    <View accessible aria-label="PDF pages" onError={onError}>
      <Text>{path}</Text>
    </View>
  );
}

/** A test reads the picker's props here, and fires `change` or `dismiss`. */
export function DateTimePicker(props) {
  return <View {...props} accessible aria-label="System picker" />;
}
