/* White in difference mode inverts the app's background, whatever its theme. */
.status-bar,
.home-indicator {
  position: fixed;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
  user-select: none;
}

/* Below a modal (z-index 9999), because its mid-grey backdrop inverts to itself. */
.status-bar {
  z-index: 9998;
  inset: 0 0 auto;
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: space-between;
  padding: 8px 26px 0;
  fill: currentColor;
  font-size: 16px;
  font-weight: 600;
}

.home-indicator {
  z-index: 10000;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

.preview-notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto;
  padding: 28px;
  text-align: center;

  img {
    margin-bottom: 12px;
    filter: drop-shadow(0 4px 12px rgb(15 17 21 / 10%));
  }

  &[aria-busy='true'] img {
    animation: pulse 700ms ease-in-out infinite alternate;
  }

  p {
    margin: 0;
    color: var(--text-secondary);
    font-size: 15px;
    line-height: 22px;
    overflow-wrap: anywhere;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
