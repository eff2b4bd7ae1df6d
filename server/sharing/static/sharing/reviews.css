.verified-mark .icon {
  color: var(--accent);
  font-size: 0.875rem;
  vertical-align: -0.15em;
}

/* A list of positives or concerns. */
.remarks {
  display: grid;
  gap: 0.5rem;
  padding: 0;
}

.remarks li {
  display: flex;
  gap: 0.625rem;
  break-inside: avoid;
}

.remarks li > .icon {
  height: 1.5em;
  color: var(--accent);
}

.concerns {
  gap: 1rem;
}

.concerns li > .icon {
  color: var(--rating-strong);
}

.concern {
  flex: 1;
}

.answer {
  margin-top: 0.5rem;
  padding: 0.75rem 1rem;
  border-radius: 4px var(--radius-photo) var(--radius-photo);
  background: var(--accent-subtle);
}

.answer-byline {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 600;
}
