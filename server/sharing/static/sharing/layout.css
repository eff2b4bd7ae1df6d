.page-header {
  margin-bottom: clamp(1.25rem, 3vw, 2rem);
}

.page-header > :is(.badge, .avatar) {
  margin-bottom: 0.75rem;
}

.page-header .lead {
  margin-top: 0.25rem;
}

.stack > * + * {
  margin-top: 2.25rem;
}

.section > * + * {
  margin-top: 1rem;
}

.section > .button {
  width: 100%;
}

.columns {
  display: grid;
  align-items: start;
  gap: 2.25rem 4rem;
}

@media (min-width: 56rem) {
  .columns {
    grid-template-columns: 1fr 23rem;
  }

  .columns:has(section, article) > aside {
    position: sticky;
    top: 1.5rem;
    grid-area: 1 / 2;
  }
}

/* A link can withhold every section of a visit. */
.stack:not(:has(*)) {
  display: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}

.row-body {
  flex: 1;
}

.detail {
  color: var(--foreground-secondary);
  font-size: 0.875rem;
}

.user-text {
  color: var(--foreground-body);
  white-space: pre-line;
}

.user-text-large {
  font-size: 1.125rem;
  line-height: 1.6;
}

.large-number {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

.icon-link {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  width: fit-content;
  min-height: var(--target-size);
  margin-block: 0.25rem -0.75rem;
  font-weight: 600;
  text-decoration: none;
}

.back-link {
  margin: -0.5rem 0 0.5rem -0.25rem;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  padding: 0.2rem 0.7rem;
  border-radius: var(--radius-full);
  background: var(--surface-muted);
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge-accent {
  background: var(--accent-subtle);
  color: var(--accent-text);
}

.badge-rating {
  background: var(--rating-subtle);
  color: var(--rating-text);
}

.badge-large {
  font-size: 1rem;
}

.badge-large .icon {
  font-size: 0.75em;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  border-radius: var(--radius-full);
  background: var(--accent-subtle);
  color: var(--accent-text);
  font-weight: 600;
}

.avatar-large {
  font-size: 1.75rem;
}

@media print {
  .stack > * + * {
    margin-top: 1.5rem;
  }

  .icon-link {
    display: none;
  }
}
