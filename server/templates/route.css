.map {
  --land: #f1ede4;
  --water: #b9d9e8;
  --green: #d2e7c4;
  --street: #ffffff;
  --trail: #8a5a32;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--land);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-color-scheme: dark) {
  .map {
    --land: #141a19;
    --water: #14303f;
    --green: #182f21;
    --street: #36403e;
    --trail: #c9a273;
  }
}

.ocean,
.sea,
.water {
  fill: var(--water);
}
.continent,
.land {
  fill: var(--land);
}
.green {
  fill: var(--green);
}
.waterway {
  stroke: var(--water);
  stroke-width: 3;
}
.path {
  stroke: var(--trail);
  stroke-opacity: 0.35;
}
.road {
  stroke: var(--street);
  stroke-width: 3;
}
.way {
  stroke: var(--action);
  stroke-width: 6;
}
.way.dashed {
  stroke-dasharray: 1 10;
}

.stop {
  color: var(--action);
  fill: currentColor;
}
.stop text {
  fill: var(--surface);
  font-size: 20px;
  font-weight: 800;
  text-anchor: middle;
}
.stop circle {
  stroke: var(--surface);
  stroke-width: 3;
}

.start {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--page);
  font-weight: 700;
}

.stops {
  padding: 0;
  list-style: none;
}
.stops a {
  display: grid;
  grid-template-columns: auto auto 1fr;
  align-items: center;
  gap: 10px;
  text-decoration: none;
}
.stops .tile {
  width: 44px;
  height: 44px;
  padding: 7px;
  border-radius: 11px;
}
.stops a .small {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.number {
  width: 26px;
  border-radius: 50%;
  background: var(--action);
  color: var(--surface);
  font-size: 0.8125rem;
  font-weight: 800;
  line-height: 26px;
  text-align: center;
}
.leg {
  margin-left: 12px;
  padding: 6px 0 6px 22px;
  border-left: 2px solid var(--hairline);
}
.poisonous {
  color: var(--error);
}
