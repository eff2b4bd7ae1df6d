.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 52px;
  padding: 0.5rem 1.5rem;
  border: 1px solid transparent;
  border-radius: var(--radius-full);
  background: var(--accent);
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active {
  filter: brightness(0.94);
}

.button-secondary {
  border-color: var(--stroke-input);
  background: var(--surface);
  color: var(--foreground);
}

.button-danger {
  background: var(--danger);
}

.button-compact {
  min-height: var(--target-size);
  padding-inline: 1rem;
  font-size: 0.875rem;
}

.card {
  padding: 1.25rem;
  border-radius: var(--radius-card);
  box-shadow: var(--shadow);
}

.notice {
  padding: 0.875rem 1rem;
  border-radius: var(--radius-photo);
  background: var(--accent-subtle);
  color: var(--accent-text);
}

.notice-danger {
  background: var(--danger-subtle);
  color: var(--danger);
}

.prose {
  max-width: 40rem;
  margin-inline: auto;
  color: var(--foreground-body);
  line-height: 1.625;
}

.prose > * + * {
  margin-top: 1rem;
}

.prose :is(h1, h2) {
  color: var(--foreground);
}

.prose > h2 {
  margin-top: 2.25rem;
}

.prose h2 + *,
.prose li + li {
  margin-top: 0.5rem;
}

.prose ul {
  padding-left: 1.25rem;
}

.prose ::marker {
  color: var(--accent);
}

.form,
.field {
  display: grid;
  gap: 1rem;
}

.field {
  gap: 0.375rem;
}

.field label {
  color: var(--foreground);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding-inline: 0.875rem;
  border: 1px solid var(--stroke-input);
  border-radius: var(--radius-input);
  font: inherit;
}

.form .errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 0.875rem;
  list-style: none;
}

.message {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  max-width: 40rem;
  margin: 12vh auto 0;
  text-align: center;
  text-wrap: balance;
}

.message .button {
  margin-top: 1rem;
}

.message-illustration {
  display: flex;
  align-items: center;
  margin-bottom: 1.5rem;
}

.message-illustration span {
  display: grid;
  place-items: center;
  width: 96px;
  aspect-ratio: 6 / 7;
  border-radius: var(--radius-card);
  box-shadow: var(--shadow);
  color: var(--foreground-secondary);
  font-size: 28px;
  rotate: -9deg;
}

.message-illustration span + span {
  width: 112px;
  margin-left: -16px;
  background: var(--accent-subtle);
  color: var(--accent);
  font-size: 38px;
  rotate: 7deg;
}

@media print {
  .button {
    display: none;
  }

  .card {
    border: 1px solid var(--stroke);
    box-shadow: none;
    break-inside: avoid;
  }
}
