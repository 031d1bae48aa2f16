import { createRoot } from 'react-dom/client';
import { FramePage } from './frame/FramePage';
import { loadFonts } from './loadFonts';
import { deleteUrlParameter, getUrlParameter } from './urlParameters';

const WIDE_WINDOW_QUERY = '(min-width: 720px) and (min-height: 500px)';

async function startPreview() {
  const root = createRoot(document.getElementById('root'));
  const isFramed =
    getUrlParameter('frame') !== 'off' &&
    window.matchMedia(WIDE_WINDOW_QUERY).matches;

  await loadFonts();
  if (isFramed) {
    root.render(<FramePage initialDataSet={getUrlParameter('data')} />);
    deleteUrlParameter('data');
  } else {
    // The frame page doesn't load the app; its iframe takes this branch.
    const { startApp } = await import('./device/startApp');
    await startApp(root);
  }
}

startPreview();
