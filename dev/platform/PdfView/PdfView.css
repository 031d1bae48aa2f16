.pdf-view {
  display: grid;
  flex: 1 1 0;
  grid-auto-rows: max-content;
  grid-template-columns: 100%;
  gap: 12px;
  padding: 16px;
  overflow: auto;
  outline: none;
  cursor: zoom-in;
  user-select: none;

  &[data-zoomed='true'] {
    grid-template-columns: 200%;
    cursor: zoom-out;
  }
}

.pdf-page {
  aspect-ratio: 210 / 297;
  background: #fff;
  box-shadow: 0 2px 10px rgb(15 17 21 / 14%);

  img {
    display: block;
    width: 100%;
  }
}
