.shortlist {
  padding: 0;
}

.shortlist > li {
  display: grid;
  margin-bottom: 1.25rem;
  padding: 0.5rem;
}

.shortlist .section {
  padding: 1rem 0.75rem;
}

.shortlist h2 {
  font-size: 1.25rem;
}

.shortlist-cover {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 7rem;
  overflow: hidden;
  border-radius: var(--radius-photo);
  background: var(--accent-subtle);
  color: var(--accent);
}

.shortlist-cover:has(img) {
  min-height: 14rem;
}

.shortlist-cover .icon {
  font-size: 2.5rem;
  stroke-width: 1.5;
}

.shortlist-cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.shortlist-score {
  flex: none;
  text-align: right;
}

.shortlist-rank {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
  width: 2.25rem;
  border-radius: var(--radius-full);
  background: var(--surface);
  color: var(--foreground);
  font-weight: 700;
  line-height: 2.25rem;
  text-align: center;
}

@media (min-width: 40rem) {
  .shortlist > li {
    grid-template-columns: 2fr 3fr;
  }

  .shortlist .section {
    padding: 1rem 1rem 1rem 1.75rem;
  }
}

@media print {
  :root {
    font-size: 9pt;
  }
}
