/* A description list that shows each value above its label. */
.figures {
  display: flex;
  flex-wrap: wrap;
}

.figures > div {
  display: flex;
  flex-direction: column-reverse;
}

.figures dt {
  color: var(--foreground-muted);
  font-size: 0.75rem;
}

.figures dd {
  font-weight: 700;
}

.figure-strip {
  justify-content: space-evenly;
  padding-block: 0.75rem;
  border-radius: var(--radius-photo);
  background: var(--surface-subtle);
  text-align: center;
}

.listing-attributes {
  gap: 0.75rem 2rem;
  font-size: 1.125rem;
}

@media (max-width: 32rem) {
  .listing-attributes {
    column-gap: 7vw;
  }

  /* Four or more do not fit on one line, so the first gets a line of its own. */
  .listing-attributes > :first-child:nth-last-child(n + 4) {
    flex-basis: 100%;
    font-size: 1.375rem;
  }
}

.score-overview {
  display: flex;
  align-items: center;
  gap: 1.5rem;
  break-inside: avoid;
}

.overall-score {
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

.category-scores {
  display: grid;
  flex: 1;
  grid-template-columns: max-content 1fr max-content;
  align-items: center;
  gap: 0.375rem 0.625rem;
  color: var(--foreground-muted);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

.score-bar {
  width: 100%;
  height: 8px;
  border-radius: var(--radius-full);
  background: var(--surface-muted);
  fill: var(--accent);
}

.score-bar-public {
  fill: var(--rating);
}

.score-bar-nearby {
  fill: var(--stroke-input);
}

.public-score h2 {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

.public-score h2 .icon {
  color: var(--rating);
  font-size: 1rem;
}
