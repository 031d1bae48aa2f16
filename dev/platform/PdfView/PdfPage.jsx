import { useEffect, useEffectEvent, useRef, useState } from 'react';

// Pixels per point: sharp on a high-density screen and when zoomed in.
const RENDER_SCALE = 2.5;

async function renderPageImage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  // Unlike a canvas, an image gives up its bitmap when it is off screen.
  return canvas.toDataURL();
}

/** Renders its page when it first scrolls into view. */
export function PdfPage({ pdf, pageNumber, onError }) {
  const containerRef = useRef(null);
  const [imageUrl, setImageUrl] = useState(null);
  const reportError = useEffectEvent(error => {
    // Unmounting cancels the render, and that rejection is expected.
    if (containerRef.current) {
      onError(error);
    }
  });

  useEffect(() => {
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        renderPageImage(pdf, pageNumber).then(setImageUrl, error =>
          reportError(error),
        );
      }
    });
    observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  return (
    <div ref={containerRef} className="pdf-page">
      {imageUrl && (
        <img src={imageUrl} alt={`Page ${pageNumber} of ${pdf.numPages}`} />
      )}
    </div>
  );
}
