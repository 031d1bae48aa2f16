/**
 * A browser needs a name on a dialog and a tab stop on a scrolling region. A
 * phone's modal and scroll view need neither, so the app sets neither.
 */
export function installDialogAccessibility() {
  new MutationObserver(annotateOpenDialog).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

function annotateOpenDialog() {
  const dialog = document.querySelector('[aria-modal]:not([aria-label])');
  const title = dialog?.querySelector('[role="heading"]');
  if (!title) {
    return;
  }
  dialog.setAttribute('aria-label', title.textContent);
  for (const element of dialog.querySelectorAll('div')) {
    if (
      element.contains(title) &&
      getComputedStyle(element).overflowY === 'auto'
    ) {
      element.tabIndex = 0;
    }
  }
}
