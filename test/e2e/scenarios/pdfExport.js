import { runWithStub } from '../support/platformStubs';
import { openCase, openPdfPreview } from '../support/steps';
import { SAMPLE_CASE } from './inputs';

const SLOW_RENDER_STUB = { path: 'pdfRenderer.renderPdf', isDeferred: true };
const FAILED_RENDER_STUB = {
  path: 'pdfRenderer.renderPdf',
  error: { message: 'The print job was interrupted' },
};
const FAILED_SHARE_STUB = {
  path: 'shareSheet.shareFile',
  error: { message: 'The share sheet is unavailable' },
};
// Together these report an exported file that the viewer can't find.
const SKIPPED_WRITE_STUB = { path: 'fileStore.writeBase64', result: null };
const FILE_SIZE_STUB = { path: 'fileStore.getFileSize', result: 84_000 };

export async function visitPdfExport(app, recordState) {
  const firstPage = app.page.getByRole('img', { name: 'Page 1 of' });

  await openCase(app, SAMPLE_CASE.negotiating);
  await app.pressButton('caseActions.exportPdf.title');
  await recordState('pdf-audience-sheet', 'pdfPreview.audienceQuestion');
  await runWithStub(app, FAILED_RENDER_STUB, async () => {
    await app.pressSheetButton('pdfPreview.audience.internal.title');
    await recordState('pdf-export-failed', 'pdfPreview.exportFailed');
  });
  await runWithStub(app, SLOW_RENDER_STUB, async () => {
    await app.pressButton('common.tryAgain');
    await recordState('pdf-progress', 'pdfPreview.creatingHint');
  });
  await recordState('pdf-internal', firstPage);
  await runWithStub(app, FAILED_SHARE_STUB, async () => {
    await app.pressButton('pdfPreview.share');
    await recordState('pdf-share-failed', 'pdfPreview.nothingShared');
  });
  await app.pressButton('common.back');

  await runWithStub(app, SKIPPED_WRITE_STUB, () =>
    runWithStub(app, FILE_SIZE_STUB, async () => {
      await openPdfPreview(app, 'partner');
      await recordState('pdf-view-failed', 'pdfPreview.viewFailed');
    }),
  );
  await app.pressButton('common.back');

  await openPdfPreview(app, 'partner');
  await recordState('pdf-partner', firstPage);
  await app.pressButton('common.back');
  await app.pressButton('common.back');
}
