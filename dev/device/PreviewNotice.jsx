import logoUrl from '../logo.svg';

/** Fills the screen while the app isn't running. */
export function PreviewNotice({ title, message, isBusy = false }) {
  return (
    <div className="preview-notice" role="status" aria-busy={isBusy}>
      <img src={logoUrl} alt="" width="72" height="72" />
      <strong>{title}</strong>
      {message && <p>{message}</p>}
    </div>
  );
}
