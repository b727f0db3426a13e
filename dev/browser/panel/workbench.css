.workbench {
  --brand: #0a6a4b;
  --brand-deep: #064030;
  --brand-text: light-dark(#0a6a4b, #34d399);
  --brand-tint: light-dark(#e7f5f0, #0f3027);
  --surface: light-dark(#fff, #111827);
  --sunken: light-dark(#f3f4f6, #1a2333);
  --muted: light-dark(#5f6775, #9ca3af);
  --line: light-dark(#e0e4e6, #283343);
  --warning: light-dark(#fef3c7, #45300a);
  --warning-text: light-dark(#854d0e, #fcd34d);

  color-scheme: light dark;
  display: flex;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding: 0 16px;
  background: light-dark(#eef3f1, #070c16);
  color: light-dark(#0b1c2d, #f9fafb);
  font: 13px/18px Inter-Regular, sans-serif;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 52px);
  padding: 18px 10px 14px;
  border-radius: 36px;
  background: #0d1117;
  box-shadow: inset 0 0 0 2px #39424e, 0 20px 50px -12px #06403066;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 22px;
    background: var(--surface);
    color-scheme: normal;
  }

  /* The earpiece and the side button. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    border-radius: 2px;
    background: #39424e;
  }
  &::before {
    inset: 8px 178px auto;
    height: 4px;
  }
  &::after {
    inset: 22% -3px auto auto;
    width: 4px;
    height: 76px;
  }
}

.panel {
  flex: 0 1 812px;
  min-width: 0;
  overflow-y: auto;
  scrollbar-width: thin;

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 10px;
    padding: 12px 0 10px;

    svg {
      width: 30px;
      border-radius: 8px;
      background: var(--brand);
      fill: #fff;
    }
  }

  h1 {
    flex: 1 0 auto;
    margin: 0;
    font: 18px/24px Inter-ExtraBold;

    span {
      color: var(--muted);
      font-family: Inter-Medium;
    }
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 0 12px;

  &[inert] {
    opacity: 0.45;
  }
}
