:root {
  color-scheme: light dark;
  --background: #f5f7f6;
  --surface: #ffffff;
  --field: #f2f4f3;
  --border: #e3e8e6;
  --text: #171b1a;
  --text-muted: #5f6b68;
  --primary: #17454a;
  --on-primary: #ffffff;
  --primary-tint: #ecf7f3;
  --danger: #cf2a1e;
  --danger-tint: #fdecea;
  --warning: #8a5200;
  --warning-tint: #fff3d9;
  --success: #157a46;
  --tint-orange: #ffe6d2;
  --tint-yellow: #fff0c2;
  --tint-green: #daf2e3;
  --tint-blue: #dceef9;
  --tint-pink: #fde0e4;

  --accent: #ffb627;
  --destructive: #cf2a1e;
  --brand: #12383c;
  --brand-gradient: linear-gradient(150deg, #12383c, #23706f);
  --on-brand: #ffffff;
  --brand-overlay: rgb(0 0 0 / 22%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1514;
    --surface: #18211f;
    --field: #212c2a;
    --border: #2b3735;
    --text: #f1f5f4;
    --text-muted: #9caaa6;
    --primary: #86dcc4;
    --on-primary: #08282a;
    --primary-tint: #15302d;
    --danger: #ff8a7e;
    --danger-tint: #3a1a17;
    --warning: #ffc861;
    --warning-tint: #372a0e;
    --success: #6ed69c;
    --tint-orange: #5a2e1b;
    --tint-yellow: #4f3d12;
    --tint-green: #174634;
    --tint-blue: #173e57;
    --tint-pink: #55232f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 "Noto Sans",
    -apple-system,
    "Segoe UI",
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: clamp(1.5rem, 6vw, 1.875rem);
  font-weight: 800;
  line-height: 1.2;
}

h1 + p {
  margin-top: 6px;
}

h2,
h3,
strong {
  font-size: 1rem;
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--focus-ring, var(--primary));
  outline-offset: 2px;
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.8125rem;
  font-weight: 400;
}

.user-text {
  white-space: pre-line;
}

.user-text:empty {
  display: none;
}

.on-brand {
  --focus-ring: var(--accent);
  background: var(--brand-gradient);
  color: var(--on-brand);
}
