:root {
  --primary: #087f5b;
  --secondary: #1b4d3e;
  --accent: #ffffff;
  --body-fg: #111827;
  --body-quiet-color: #4b5563;
  --breadcrumbs-bg: #e7f5ef;
  --breadcrumbs-fg: #374151;
  --breadcrumbs-link-fg: #066649;
  --link-fg: #066649;
  --link-hover-color: #1b4d3e;
  --link-selected-fg: #066649;
  --button-bg: #087f5b;
  --button-hover-bg: #1b4d3e;
  --default-button-bg: #087f5b;
  --default-button-hover-bg: #1b4d3e;
  --message-success-bg: #e7f5ef;
  --darkened-bg: #f9fafb;
}

.theme-toggle {
  display: none;
}

#site-name a {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}

#content h1 {
  color: var(--body-fg);
  font-weight: 700;
}

.dashboard #content {
  width: auto;
  max-width: 760px;
}

.queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}

a.queue {
  padding: 20px;
  border-radius: 16px;
  background: #f3f4f6;
  color: #4b5563;
  font-weight: 600;
  text-decoration: none;
}

a.queue-pending {
  background: #fef3c7;
  color: #92400e;
}

.queue strong {
  display: block;
  font-size: 2.5rem;
  line-height: 1.2;
}

.audit-note {
  margin: 16px 0 32px;
}

input.button[formaction] {
  margin: 2px 0;
  padding: 8px 14px;
  border-radius: 999px;
  font-weight: 600;
}

input.button:is(
    [formaction$="/reject/"],
    [formaction$="/remove/"],
    [formaction$="/suspend/"],
    [formaction$="/unverify/"]
  ) {
  background: #fee2e2;
  color: #b91c1c;
}

#result_list tbody :is(td, th) {
  vertical-align: middle;
  white-space: normal;
}

#result_list .field-format_excerpt {
  width: 35%;
}

#result_list .field-render_row_actions {
  min-width: 180px;
}

/* An inline row's caption only repeats its first column. */
.inline-group .tabular td.original p {
  display: none;
}

.inline-group .tabular tr.has_original td {
  padding-top: 8px;
}
