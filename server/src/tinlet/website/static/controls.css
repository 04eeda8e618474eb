.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-md);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding-inline: var(--spacing-xl);
  border: 0;
  border-radius: var(--radius-full);
  background: var(--color-secondary);
  color: var(--color-text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.7;
}

.button.small {
  min-height: var(--size-touch-target);
  padding-inline: var(--spacing-lg);
  font-size: 0.875rem;
}

.button.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.button.danger {
  background: var(--color-error-container);
  color: var(--color-error-text);
}

form .actions .button {
  flex: 1 1 auto;
}

/* Floating makes the legend an ordinary flex item instead of a part of the border. */
legend {
  float: left;
  padding: 0;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.field label span {
  margin-left: var(--spacing-xs);
  color: var(--color-tertiary-text);
  font-weight: 400;
}

input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: var(--size-field);
  padding: var(--spacing-md) var(--spacing-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-field);
  background-color: var(--color-surface-variant);
  color: inherit;
  font: inherit;
}

::placeholder {
  color: var(--color-tertiary-text);
}

select {
  appearance: none;
  background-image: url('chevron.svg');
  background-position: right var(--spacing-lg) center;
  background-repeat: no-repeat;
}

textarea {
  resize: vertical;
}

.field :focus-visible {
  outline-offset: -1px;
}

.field [aria-invalid] {
  border-color: var(--color-error-text);
}

.field-error {
  color: var(--color-error-text);
  font-size: 0.8125rem;
  font-weight: 500;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  min-height: var(--size-touch-target);
  cursor: pointer;
}

.checkbox input {
  width: 24px;
  height: 24px;
  accent-color: var(--color-primary);
}
