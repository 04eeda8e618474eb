.landing {
  gap: clamp(var(--spacing-xxl), 6vw, 72px);
}

.hero,
.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 350px), 1fr));
}

.hero {
  align-items: center;
  gap: var(--spacing-xxl);
  padding-top: var(--spacing-lg);
}

.hero h1 {
  font-size: clamp(2.5rem, 6vw, 4rem);
  line-height: 1.04;
  letter-spacing: -0.035em;
}

.hero .lead {
  font-size: 1.1875rem;
}

.phone {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
  justify-self: center;
  width: 100%;
  max-width: 370px;
  padding: var(--spacing-xl) var(--spacing-lg) var(--spacing-xxl);
  border: 8px solid var(--color-outline);
  border-radius: 44px;
  box-shadow: var(--shadow-floating);
}

.phone-title {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.2;
}

.phone-search {
  padding: var(--spacing-md) var(--spacing-lg);
  border-radius: var(--radius-full);
  background: var(--color-surface-variant);
  color: var(--color-tertiary-text);
}

.phone .card,
.illustration .card {
  gap: var(--spacing-sm);
  padding: var(--spacing-lg);
  border-radius: var(--radius-card);
}

.counts {
  display: flex;
  justify-content: space-around;
  color: var(--color-tertiary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.counts b {
  display: block;
  color: var(--color-text);
  font-size: 1.375rem;
  line-height: 1.3;
}

.palette-strip {
  width: 100%;
  height: 48px;
  border-radius: var(--radius-field);
}

.paint-row {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  font-size: 0.9375rem;
  line-height: 1.35;
}

.paint-row div {
  flex: 1;
  margin-left: var(--spacing-xs);
}

.swatch {
  flex: none;
  stroke: var(--color-swatch-border);
}

.toggle {
  flex: none;
  width: 34px;
  border-radius: var(--radius-full);
  background: var(--color-surface-variant);
  fill: none;
  stroke: var(--color-tertiary-text);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.toggle.to-buy {
  background: var(--color-accent);
  stroke: var(--color-on-accent);
}

.toggle.owned {
  background: var(--color-primary);
  stroke: var(--color-on-primary);
}

.features {
  gap: var(--spacing-lg);
}

.features article {
  gap: var(--spacing-sm);
}

.features article > p,
.invitation p {
  color: var(--color-secondary-text);
}

.landing h2 {
  font-size: 1.375rem;
}

.illustration {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--spacing-md);
  min-height: 232px;
  margin-bottom: var(--spacing-sm);
  padding: var(--spacing-lg) clamp(var(--spacing-md), 4vw, var(--spacing-xxxl));
  border-radius: var(--radius-card);
  background: var(--color-surface-variant);
}

.color-map {
  height: 200px;
}

.color-map .ring {
  fill: none;
  stroke: var(--color-outline);
}

.progress {
  height: 6px;
  border-radius: var(--radius-full);
  background: linear-gradient(to right, var(--color-accent) 71%, var(--color-outline) 0);
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-lg);
  padding: clamp(var(--spacing-xl), 4vw, var(--spacing-xxxl));
  border: 1px solid var(--color-accent-outline);
  border-radius: var(--radius-sheet);
  background: var(--color-accent-container);
}
