.sidebar {
  display: flex;
  gap: 4px;
}

.sidebar small {
  display: block;
  font-size: 0.75rem;
  font-weight: 400;
  line-height: 1.4;
}

.tabs a {
  position: relative;
  display: flex;
  align-items: center;
  text-decoration: none;
}

.count {
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--brand);
  font-size: 0.75rem;
  font-weight: 800;
  line-height: 20px;
  text-align: center;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 0.8125rem;
}

.account button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: var(--brand-overlay);
  cursor: pointer;
}

@media (width < 800px) {
  .sidebar {
    align-items: center;
    padding: 10px 12px;
  }

  .sidebar .brand {
    gap: 4px;
    margin-right: auto;
  }

  .account span {
    display: none;
  }

  .tabs {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    display: flex;
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--border);
    background: var(--surface);
  }

  .tabs a {
    flex: 1;
    flex-direction: column;
    gap: 2px;
    padding-block: 8px;
    color: var(--text-muted);
    font-size: 0.6875rem;
  }

  .tabs .icon {
    width: 56px;
    height: 30px;
    padding-block: 4px;
    border-radius: 15px;
  }

  .tabs a[aria-current] {
    color: var(--primary);
  }

  .tabs [aria-current] .icon {
    background: var(--primary-tint);
  }

  .count {
    position: absolute;
    top: 4px;
    left: calc(50% + 10px);
  }
}

@media (width < 360px) {
  .sidebar small {
    display: none;
  }
}

@media (width >= 800px) {
  .admin-layout {
    padding-left: 256px;
  }

  .sidebar {
    position: fixed;
    inset: 0 auto 0 0;
    flex-direction: column;
    gap: 16px;
    width: 256px;
    padding: 36px 16px 16px;
    overflow-y: auto;
  }

  .sidebar .brand {
    margin: 0 4px 16px;
  }

  .tabs {
    flex: 1;
  }

  .tabs a {
    gap: 12px;
    min-height: 48px;
    margin-bottom: 4px;
    padding-inline: 14px;
    border-radius: 14px;
    color: inherit;
  }

  .tabs a:hover {
    background: var(--brand-overlay);
  }

  .tabs a[aria-current] {
    background: var(--on-brand);
    color: var(--brand);
  }

  .count {
    margin-left: auto;
  }

  .account span {
    padding-inline: 8px;
  }
}
