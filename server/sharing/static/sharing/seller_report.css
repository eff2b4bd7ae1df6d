.report-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 1.25rem 2rem;
  margin-bottom: 1.75rem;
}

.report-header .page-header {
  margin: 0;
}

.report-figures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}

.report-figures > div {
  padding: 1rem clamp(1rem, 2vw, 1.25rem);
  border-radius: var(--radius-card);
  background: var(--surface-subtle);
  color: var(--foreground-muted);
  font-size: 0.875rem;
}

.report-figures dt {
  font-weight: 600;
}

.report-figures .large-number {
  color: var(--foreground);
  font-size: 2.25rem;
}

.report-figures > :first-child,
.report-figures > :first-child .large-number {
  background: var(--accent-strong);
  color: var(--surface);
}

.report-charts {
  display: grid;
  gap: 1.25rem 0.75rem;
  margin-top: 1.25rem;
}

.report-charts .card {
  display: grid;
  grid-template-rows: auto 1fr auto;
}

.comparisons {
  display: grid;
  gap: 0.75rem;
  padding: 0;
}

.comparisons li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

.comparisons li > :first-child {
  width: 4.25rem;
  font-weight: 500;
}

.comparisons .badge {
  width: 3.25rem;
  padding-inline: 0;
}

.comparison-bars {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr max-content;
  align-items: center;
  column-gap: 0.5rem;
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
  line-height: 1.25;
}

/* The padding holds the axis labels, which are drawn outside the plot area. */
.score-chart {
  width: 100%;
  height: 13.25rem;
  padding: 0.5rem 2rem 1.75rem 1.375rem;
  overflow: visible;
  fill: var(--foreground-secondary);
  font-size: 0.75rem;
}

.score-chart circle {
  fill: var(--rating);
  stroke: var(--surface);
  stroke-width: 1.5;
}

.chart-gridline {
  stroke: var(--stroke);
}

.chart-average {
  stroke: var(--accent);
  stroke-width: 3;
  stroke-linecap: round;
}

.chart-value {
  fill: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 700;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}

.legend span::before {
  content: "";
  display: inline-block;
  width: 0.625rem;
  height: 0.625rem;
  margin-right: 0.375rem;
  border-radius: var(--radius-full);
}

.legend-listing::before {
  background: var(--accent);
}

.legend-nearby::before {
  background: var(--stroke-input);
}

.legend-review::before {
  background: var(--rating);
}

.report-concerns li {
  padding-top: 1rem;
  border-top: 1px solid var(--stroke);
}

@media print, (min-width: 48rem) {
  .report-figures {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }

  .report-charts,
  .report-positives {
    grid-template-columns: 1fr 1fr;
  }

  .report-concerns .concern {
    display: grid;
    grid-template-columns: 2fr 3fr;
    align-items: start;
    gap: 1.5rem;
  }

  .report-concerns .answer {
    margin: 0;
  }

  .report-concerns .unanswered {
    padding: 0.75rem 1rem;
    border-radius: var(--radius-photo);
    background: var(--surface-subtle);
  }
}

@media print {
  :root {
    font-size: 11pt;
  }

  .report-concerns {
    break-inside: avoid;
  }
}
