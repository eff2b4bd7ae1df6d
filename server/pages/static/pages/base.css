/* The app's design tokens, the type scale and the frame of every page. */
:root {
  --accent: #087f5b;
  --accent-strong: #1b4d3e;
  --accent-muted: #bce0d2;
  --accent-subtle: #e7f5ef;
  --accent-text: #066649;
  --rating: #fbbf24;
  --rating-strong: #b45309;
  --rating-subtle: #fef3c7;
  --rating-text: #92400e;
  --danger: #b91c1c;
  --danger-subtle: #fee2e2;
  --foreground: #111827;
  --foreground-body: #374151;
  --foreground-muted: #4b5563;
  --foreground-secondary: #6b7280;
  --surface: #fff;
  --surface-subtle: #f9fafb;
  --surface-muted: #f3f4f6;
  --surface-media: #000;
  --stroke: #e5e7eb;
  --stroke-input: #d1d5db;
  --radius-input: 12px;
  --radius-photo: 16px;
  --radius-card: 24px;
  --radius-full: 9999px;
  --shadow: 0 0 12px #00000018;
  --target-size: 44px;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 67.5rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: 20px;
  background: var(--surface);
  color: var(--foreground);
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

main {
  flex: 1;
  padding-block: clamp(0.5rem, 2.5vw, 2rem) 3.5rem;
}

h1 {
  font-size: clamp(1.75rem, 4.5vw, 2.5rem);
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2,
h3 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.35;
  letter-spacing: -0.01em;
}

strong {
  color: var(--foreground);
  font-weight: 600;
}

a {
  color: var(--accent-text);
  text-underline-offset: 0.2em;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.lead {
  color: var(--foreground-secondary);
  font-size: 1.125rem;
}

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-star {
  fill: currentColor;
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 1rem;
}

.site-header {
  min-height: 4.5rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  color: var(--accent-strong);
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.site-footer {
  padding-block: 1.25rem;
  border-top: 1px solid var(--stroke);
  font-size: 0.875rem;
  text-wrap: balance;
}

.site-footer nav {
  display: flex;
  gap: 1.25rem;
}

.site-footer a {
  color: var(--foreground-secondary);
  line-height: var(--target-size);
}

@page {
  margin: 14mm 16mm 18mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    color: #6b7280;
    font:
      8pt system-ui,
      sans-serif;
  }
}

@media print {
  :root {
    --radius-card: 14px;
    --radius-photo: 10px;

    font-size: 10pt;
    print-color-adjust: exact;
  }

  body,
  main {
    display: block;
    max-width: none;
    min-height: 0;
    /* Chromium clips a border that touches the edge of the page area. */
    padding: 0 1px;
  }

  h2 {
    break-after: avoid;
  }

  .site-header {
    min-height: 0;
    margin-bottom: 1.75rem;
  }

  .site-footer {
    display: none;
  }
}
