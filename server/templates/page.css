:root {
  color-scheme: light dark;
  --page: #f7f5f0;
  --surface: #ffffff;
  --hairline: #e8e2d8;
  --ink: #1a1a1a;
  --soft-ink: #5b6370;
  --action: #0f766e;
  --action-tint: #e6f3f1;
  --night: #0f2b33;
  --star: #b7791f;
  --caution: #92400e;
  --caution-tint: #fef3c7;
  --error: #b91c1c;
  --error-tint: #fdecec;
  --plate: var(--page);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #101615;
    --surface: #1c2423;
    --hairline: #2f3a38;
    --ink: #f1efe9;
    --soft-ink: #a8b3b1;
    --action: #5ccfbf;
    --action-tint: #173b37;
    --night: #d3e3e5;
    --star: #e9b452;
    --caution: #f5c871;
    --caution-tint: #3d2f10;
    --error: #ff9f97;
    --error-tint: #46201e;
    --plate: #ddd9cf;
  }
  .brand img {
    padding: 3px;
    border-radius: 10px;
    background: var(--plate);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 600px;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--action);
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin-top: 10px;
  font-size: 1.125rem;
  font-weight: 800;
}
ul,
ol {
  padding-left: 22px;
}

main,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

footer {
  text-wrap: balance;
  padding: 30px 0 16px;
  color: var(--soft-ink);
  font-size: 0.8125rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 13px 6px;
  color: inherit;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 64px;
  color: var(--night);
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.card {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--surface);
}
.centred {
  text-wrap: balance;
  align-items: center;
  padding-top: 30px;
  text-align: center;
}
.soft {
  color: var(--soft-ink);
}
.small {
  font-size: 0.8125rem;
}
.credits {
  text-align: center;
  text-wrap: balance;
}
.typed {
  white-space: pre-line;
}

.tile {
  width: 82px;
  height: 82px;
  padding: 12px;
  border-radius: 22px;
  background: var(--plate);
}

.code {
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--page);
  font:
    800 1.75rem ui-monospace,
    monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
}

.button {
  display: grid;
  flex: 1 1 130px;
  place-items: center;
  min-height: 52px;
  padding: 6px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--action-tint);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.9;
}
.button.filled {
  flex-basis: 100%;
  background: var(--action);
  color: var(--surface);
}
.button.plain {
  flex-basis: 100%;
  background: none;
  font-size: 0.875rem;
}

.caution {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--caution-tint);
  color: var(--caution);
  font-size: 0.875rem;
}
.caution.grave {
  font-weight: 700;
}
.caution.poison,
.deadly {
  background: var(--error-tint);
  color: var(--error);
}
.deadly {
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 0.75rem;
  white-space: nowrap;
}

.plant h2 {
  margin-top: 0;
}
.plant h3 {
  margin-bottom: -10px;
  color: var(--soft-ink);
  font-size: 0.8125rem;
}
.plant i {
  font-size: 0.875rem;
  font-weight: 400;
}

.photos {
  display: flex;
  overflow-x: auto;
  gap: 8px;
  border-radius: 24px;
  scroll-snap-type: x mandatory;
}
.photos img {
  flex: 1 0 88%;
  min-width: 0;
  aspect-ratio: 3 / 2;
  border-radius: 24px;
  background: var(--hairline);
  object-fit: cover;
  scroll-snap-align: center;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
}
/* A word too long to stand beside the tile moves under it before it breaks. */
.heading div {
  flex: 1;
  max-width: 100%;
  overflow-wrap: break-word;
}
.heading h1 {
  font-size: 1.5rem;
}

.facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding-top: 14px;
  border-top: 1px solid var(--hairline);
}
.facts .wide {
  grid-column: 1 / -1;
}
.facts dt {
  color: var(--soft-ink);
  font-size: 0.8125rem;
}
.seen {
  color: var(--soft-ink);
  font-weight: 700;
}
.seen.ripe {
  color: var(--action);
}
.seen.gone {
  color: var(--error);
}

.facts dd p {
  font-weight: 400;
}
.facts dd {
  font-weight: 700;
}
.facts .soft {
  font-weight: 400;
}
.star {
  color: var(--star);
}

.months {
  display: flex;
  gap: 3px;
  margin-top: 4px;
}
.months span {
  flex: 1;
  border-radius: 8px;
  background: var(--page);
  color: var(--soft-ink);
  font-size: 0.75rem;
  line-height: 28px;
  text-align: center;
}
.months .ripe {
  background: var(--action);
  color: var(--surface);
}
