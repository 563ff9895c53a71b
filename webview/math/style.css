@import 'katex/dist/katex.css';
@import '../base.css';

main {
  display: flow-root;
  color: var(--text);
  font-size: var(--mathFontSize);
}
main .katex {
  font-size: 1em;
}

.line {
  overflow: hidden;
  padding: 0.1em 2px;
  white-space: nowrap;
}
.line.wrapped {
  white-space: normal;
}
.line .katex-html > span {
  margin: 0.15em 0;
}

/* The faded edge shows that the line continues. */
.line.scrollable {
  overflow-x: auto;
  -webkit-mask-image: linear-gradient(to left, transparent, black 24px);
}
.line.scrollable .katex-html > span:last-child {
  padding-right: 24px;
}

.display {
  padding: 10px 12px;
  text-align: center;
}

.step {
  padding: 12px 10px 10px 16px;
}
.step + .step {
  border-top: 1px solid var(--divider);
}
.step .line:not(.wide) {
  margin-left: clamp(0px, 100vw - 310px, 32px);
}

.step-header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 2px;
  color: var(--heading);
  font-size: var(--headingFontSize);
  line-height: 1.4;
}
.step-number {
  flex: none;
  width: 1.85em;
  border-radius: 50%;
  background: var(--badge);
  color: var(--badgeText);
  font-weight: 600;
  line-height: 1.85em;
  text-align: center;
}
.step-title {
  min-width: 0;
  overflow-wrap: break-word;
}
.step-symbol {
  display: inline;
  font-size: 1.15em;
}
