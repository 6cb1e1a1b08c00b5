.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.card {
  --focus-ring: var(--primary);
  padding: clamp(16px, 4vw, 20px);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: inherit;
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.1;
  text-decoration: none;
  white-space: nowrap;
}

.brand img {
  width: 40px;
  height: 40px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.emblem {
  display: grid;
  place-items: center;
  width: 48px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}

.emblem .icon {
  width: 46%;
  height: auto;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}

.button.destructive {
  background: var(--destructive);
  color: var(--on-brand);
}

.button.compact {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

.button:hover,
.chips a:hover {
  filter: brightness(0.95);
}

a:active,
button:active {
  opacity: 0.75;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--field);
  /* Safari on iOS zooms in on a field with smaller text. */
  font-size: 1rem;
  resize: vertical;
}

.field input.code-input {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}

.field :is(input, textarea)[aria-invalid] {
  --focus-ring: var(--danger);
  border-color: var(--danger);
  background: var(--danger-tint);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}

.badge {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--field);
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
}

.badge.solid {
  background: var(--destructive);
  color: var(--on-brand);
}

.success {
  background: var(--tint-green);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a,
.language-switch a {
  display: grid;
  place-items: center;
  min-height: 44px;
  min-width: 56px;
  padding-inline: 14px;
  border-radius: 22px;
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
  white-space: nowrap;
}

.chips a {
  background: var(--surface);
}

.chips [aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.language-switch {
  display: flex;
  border-radius: 22px;
  background: var(--brand-overlay);
}

.language-switch a {
  flex: 1 0 auto;
  padding-inline: 10px;
  border: 4px solid transparent;
}

.language-switch [aria-current] {
  background: var(--on-brand) padding-box;
  color: var(--brand);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;
}

.empty-state .emblem {
  width: 88px;
  margin-bottom: 8px;
}

.empty-state h2 {
  font-size: 1.375rem;
  font-weight: 800;
}

.empty-state p {
  max-width: 26rem;
}
