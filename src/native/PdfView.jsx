import { lazy, memo, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveFileUri } from './paths';

const Pdf = lazy(() => import('react-native-pdf'));

const FIT_WIDTH_POLICY = 0;

// The default is a download percentage, which a local file shows for one frame.
const renderNoIndicator = () => null;

// Memoized because Android redraws the document at every native prop update.
export const PdfView = memo(function PdfPages({
  path,
  backgroundColor,
  onError,
}) {
  const style = [styles.fill, { backgroundColor }];
  return (
    <Suspense fallback={<View style={style} />}>
      <Pdf
        source={{ uri: resolveFileUri(path) }}
        fitPolicy={FIT_WIDTH_POLICY}
        renderActivityIndicator={renderNoIndicator}
        onError={onError}
        style={style}
      />
    </Suspense>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
