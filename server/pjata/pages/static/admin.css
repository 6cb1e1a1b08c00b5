.admin-content {
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding: clamp(20px, 3vw, 40px) clamp(16px, 3vw, 40px) 112px;
}

.admin-content > header {
  margin-bottom: 4px;
}

.list {
  padding-block: 0;
  list-style: none;
}

.list > * + * {
  border-top: 1px dashed var(--border);
}

.list summary {
  padding-block: 16px;
  font-weight: 600;
  cursor: pointer;
}

a.card,
a.row {
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}

:is(a.card, a.row):hover h2 {
  color: var(--primary);
  text-decoration: underline;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  padding-block: 16px;
}

.row.wrap {
  flex-wrap: wrap;
}

.row > .icon {
  color: var(--text-muted);
}

.row-content {
  display: grid;
  flex: 1 1 240px;
  gap: 4px;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(44px, 12vw, 56px);
  aspect-ratio: 1;
  border-radius: 14px;
  font-size: 1.375rem;
  font-weight: 800;
  object-fit: cover;
}

.tint-0 {
  background: var(--tint-orange);
}

.tint-1 {
  background: var(--tint-yellow);
}

.tint-2 {
  background: var(--tint-green);
}

.tint-3 {
  background: var(--tint-blue);
}

.tint-4 {
  background: var(--tint-pink);
}

.price {
  display: grid;
  color: var(--primary);
  font-size: 1.0625rem;
  font-weight: 800;
  text-align: right;
  white-space: nowrap;
}

.search {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

.thread {
  display: grid;
  justify-items: start;
  gap: 8px;
  padding-block: 20px;
}

.bubble {
  max-width: min(90%, 560px);
  padding: 10px 16px;
  border-radius: 16px 16px 16px 4px;
  background: var(--field);
}

.bubble.question {
  justify-self: end;
  border-radius: 16px 16px 4px;
  background: var(--primary);
  color: var(--on-primary);
}

.bubble figcaption {
  font-size: 0.75rem;
  font-weight: 600;
  opacity: 0.8;
}

.restaurant-header {
  display: flex;
  align-items: center;
  gap: 16px;
}

.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  margin-bottom: 4px;
}

.section-header h2 {
  flex: none;
  font-size: 0.875rem;
  font-weight: 800;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.section-header .button {
  padding-inline: 0;
  background: none;
}

.details dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.details dd + dt {
  margin-top: 12px;
}

.review-columns {
  display: grid;
  gap: 16px 24px;
}

@media (min-width: 1100px) {
  .review-columns {
    grid-template: auto 1fr / 1fr 340px;
  }

  .review-columns aside {
    grid-row: span 2;
  }
}
