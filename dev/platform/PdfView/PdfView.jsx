import { useEffect, useEffectEvent, useState } from 'react';
import { loadPdf } from './loadPdf';
import { PdfPage } from './PdfPage';
import './PdfView.css';

export function PdfView({ path, ...props }) {
  return <PdfDocument key={path} path={path} {...props} />;
}

function PdfDocument({ path, backgroundColor, onError }) {
  const [pdf, setPdf] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    const pdfPromise = loadPdf(path).catch(error => {
      reportError(error);
      return null;
    });
    pdfPromise.then(setPdf);
    return () => {
      pdfPromise.then(loadedPdf => loadedPdf?.destroy());
    };
  }, [path]);

  return (
    <div
      className="pdf-view"
      role="document"
      aria-label="PDF"
      tabIndex={0}
      data-zoomed={isZoomed}
      style={{ backgroundColor }}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
    >
      {Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => (
        <PdfPage
          key={index}
          pdf={pdf}
          pageNumber={index + 1}
          onError={onError}
        />
      ))}
    </div>
  );
}
