/**
 * Maps one phase's progress, 0 to 1, onto its range of the whole task. Only a
 * further whole percent is reported, because each report renders the screen.
 */
export function scaleProgress(onProgress, [startPercent, endPercent]) {
  let reportedPercent = -1;
  return fraction => {
    const percent = Math.floor(
      startPercent + fraction * (endPercent - startPercent),
    );
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  };
}
