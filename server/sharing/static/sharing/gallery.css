.photo-link {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
  break-inside: avoid;
}

.photo-link img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo-link:hover img {
  filter: brightness(0.92);
}

.photo-link span {
  position: absolute;
  bottom: 0.5rem;
  left: 0.5rem;
  padding: 0.125rem 0.625rem;
  border-radius: var(--radius-full);
  background: color-mix(in srgb, var(--foreground) 75%, transparent);
  color: var(--surface);
  font-size: 0.75rem;
  font-weight: 600;
}

.photo-link .remaining-count {
  inset: 0.5rem 0.5rem auto auto;
  font-size: 1rem;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.5rem;
}

.photo-grid .photo-link {
  aspect-ratio: 1;
}

/* The first three photos: the cover, and up to two others below or beside it. */
.photo-mosaic {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-bottom: clamp(1.75rem, 4vw, 2.75rem);
}

.photo-mosaic .photo-link {
  flex: 1;
  aspect-ratio: 4 / 3;
}

.photo-mosaic .photo-link:first-child {
  flex-basis: 100%;
}

@media (min-width: 40rem) {
  .photo-grid .photo-link {
    aspect-ratio: 4 / 3;
  }

  .photo-mosaic {
    display: grid;
    grid-template: 1fr 1fr / 2fr;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    aspect-ratio: 9 / 4;
  }

  .photo-mosaic .photo-link {
    aspect-ratio: auto;
  }

  .photo-mosaic .photo-link:is(:first-child, :nth-child(2):last-child) {
    grid-row: span 2;
  }
}

.photo-viewer {
  position: fixed;
  inset: 0;
  display: none;
  overflow-x: auto;
  background: var(--surface-media);
  color: var(--surface);
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

@media screen {
  .photo-viewer:has(:target) {
    display: flex;
  }

  :root:has(.photo-viewer :target) {
    overflow: hidden;
    /* Takes the covered page out of the tab order. */
    visibility: hidden;
  }

  .photo-viewer {
    visibility: visible;
  }
}

.photo-viewer figure {
  position: relative;
  display: grid;
  flex: 0 0 100%;
  grid-template-rows: minmax(0, 1fr) auto;
  padding-top: 4.5rem;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.photo-viewer img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo-viewer figcaption {
  min-height: 5.5rem;
  padding: 1rem 1.25rem;
  text-align: center;
}

.photo-viewer b {
  display: block;
  font-weight: 600;
}

.photo-viewer a {
  position: absolute;
  top: calc(50% - var(--target-size) / 2);
  display: grid;
  place-items: center;
  width: var(--target-size);
  height: var(--target-size);
  border-radius: var(--radius-full);
  background: var(--surface);
  color: var(--foreground);
  box-shadow: var(--shadow);
}

.viewer-previous {
  left: 1rem;
}

.viewer-next {
  right: 1rem;
}

.photo-viewer .viewer-close {
  position: fixed;
  top: 1rem;
  right: 1rem;
}
