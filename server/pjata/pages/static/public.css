.column {
  max-width: 720px;
  margin-inline: auto;
  padding-inline: 16px;
}

.hero {
  padding-block: 16px 72px;
}

.hero-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: clamp(24px, 5vw, 48px);
}

.public-content {
  margin-top: -44px;
}

.public-content .card,
.dialog-layout .card {
  padding-inline: clamp(20px, 4vw, 32px);
  border-radius: 24px;
}

.public-content .card:not(.empty-state),
.dialog-layout .card {
  padding-block: clamp(20px, 4vw, 32px);
}

.public-footer {
  display: grid;
  gap: 16px;
  padding-block: 32px;
  text-align: center;
}

.public-footer .chips {
  justify-content: center;
  gap: 4px;
}

.feature {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: start;
  gap: 2px 16px;
}

.feature .emblem {
  grid-row: span 2;
}

.prose {
  line-height: 1.6;
}

.prose > * + *,
.prose li + li {
  margin-top: 10px;
}

.prose h2 {
  font-size: 1.125rem;
  font-weight: 800;
}

.prose h2:not(:first-child) {
  margin-top: 24px;
  padding-top: 24px;
  border-top: 1px dashed var(--border);
}

.prose strong {
  font-size: inherit;
}

.prose ul {
  padding-left: 20px;
}

.prose ::marker {
  color: var(--primary);
}

.dialog-layout {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
}

.dialog-layout .brand {
  font-size: 1.875rem;
}

.dialog-layout .brand img {
  width: 56px;
  height: 56px;
}

.dialog-layout .card {
  width: min(100%, 420px);
}

.dialog-layout h1 {
  font-size: 1.375rem;
}
