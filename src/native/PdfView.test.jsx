import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import '../../test/native/fakeBlobUtil';
import '../../test/native/fakeFileSystem';
import { resolvePath } from './paths';
import { PdfView } from './PdfView';

const PATH = 'cache/exports/record.pdf';

/** Returns the native view, once the library has loaded. */
function renderPdfView(props) {
  render(<PdfView path={PATH} backgroundColor="#0F1115" {...props} />);
  return waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView'));
}

it('gives the native view the absolute path', async () => {
  expect(await renderPdfView()).toHaveProp('path', resolvePath(PATH));
});

it('fills its parent with the background colour', async () => {
  expect(await renderPdfView()).toHaveStyle({
    flex: 1,
    backgroundColor: '#0F1115',
  });
});

it('reports a file that fails to load', async () => {
  const onError = jest.fn();
  const nativeView = await renderPdfView({ onError });

  fireEvent(nativeView, 'change', {
    nativeEvent: { message: 'error|Load pdf failed.' },
  });

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});
