.frame-page {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 64px);
  background: light-dark(#dde0e8, #2a2e38);
}

.phone-frame {
  position: relative;
  flex: none;

  iframe {
    display: block;
    border: 0;
    border-radius: 44px;
    background: var(--background);
  }

  /* The bezel lies over the iframe, whose corners Chromium can clip unevenly. */
  &::after {
    content: '';
    position: absolute;
    inset: -9px;
    border: 9px solid #07080b;
    border-radius: 58px;
    outline: 2px solid light-dark(#8d94a3, #565d6c);
    box-shadow: 0 28px 64px rgb(15 17 21 / 30%);
    pointer-events: none;
  }
}

.toolbar {
  display: grid;
  width: 264px;
  gap: 20px;

  header {
    display: flex;
    align-items: center;
    gap: 14px;
  }

  h1 {
    margin: 0;
    font-size: 24px;
    font-weight: 800;
    letter-spacing: -0.5px;
  }

  p,
  footer,
  small {
    display: block;
    margin: 0;
    color: var(--text-secondary);
    font-size: 13px;
    line-height: 19px;
  }

  footer {
    padding: 0 16px;
  }

  section {
    display: grid;
    padding: 8px;
    border-radius: 18px;
    background: var(--surface);
    box-shadow: 0 4px 16px rgb(15 17 21 / 7%);
  }

  h2 {
    margin: 10px 8px 8px;
    color: var(--text-secondary);
    font-size: 12px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }

  button {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px;
    border-radius: 12px;
    text-align: left;
    transition: background 120ms;
  }

  button:hover {
    background: var(--surface-variant);
  }

  button:active {
    opacity: 0.7;
  }

  strong {
    font-size: 14px;
    font-weight: 600;
  }
}

.toolbar-icon {
  display: grid;
  width: 40px;
  height: 40px;
  place-items: center;
  border-radius: 12px;
  background: var(--orange-tint);
  color: var(--orange);
}
