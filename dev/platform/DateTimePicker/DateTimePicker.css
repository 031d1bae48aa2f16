.picker {
  width: 100%;
  max-width: 360px;
  margin: 0 auto;
  color: var(--text);
  user-select: none;

  button {
    width: 44px;
    max-width: 100%;
    aspect-ratio: 1;
    border-radius: 50%;
  }

  button:disabled {
    opacity: 0.28;
    cursor: default;
  }

  button:enabled:active {
    opacity: 0.6;
  }
}

.calendar-header {
  display: flex;
}

.calendar-title {
  position: relative;
  display: flex;
  align-items: center;
  gap: 2px;
  margin-right: auto;
  padding-left: 10px;
  font-size: 17px;
  font-weight: 600;

  /* An invisible select over the title opens the list of years. */
  select {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }

  &:has(:focus-visible) {
    color: var(--accent);
  }
}

/* Always six weeks, so that the sheet keeps its height from month to month. */
.calendar-grid {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;
  font-size: 18px;

  span {
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 600;
    text-transform: uppercase;
  }

  [aria-pressed='false']:enabled:hover {
    background: var(--surface-variant);
  }

  [aria-current='date'] {
    color: var(--accent);
    font-weight: 600;
  }

  [aria-pressed='true'] {
    background: var(--accent);
    color: var(--surface);
    font-weight: 700;
  }
}

.time-wheels {
  position: relative;
  isolation: isolate;
  display: flex;
  align-items: center;
  justify-content: center;
  font-size: 22px;
  font-variant-numeric: tabular-nums;

  /* The band behind the selected row. */
  &::before {
    content: '';
    position: absolute;
    z-index: -1;
    width: 100%;
    height: var(--row-height);
    border-radius: 12px;
    background: var(--surface-variant);
  }

  [role='listbox'] {
    width: 76px;
    height: var(--row-height);
    padding: calc(2 * var(--row-height)) 0;
    overflow-y: scroll;
    overscroll-behavior: contain;
    scroll-snap-type: y mandatory;
    outline: none;
    mask-image: linear-gradient(transparent, #000 40% 60%, transparent);
  }

  [role='option'] {
    color: var(--text-secondary);
    line-height: var(--row-height);
    text-align: center;
    scroll-snap-align: center;
    cursor: pointer;
  }

  [aria-selected='true'] {
    color: var(--text);
    font-weight: 600;
  }

  :focus-visible [aria-selected='true'] {
    color: var(--accent);
  }
}
