#progress {
  display: grid;
  gap: 14px;
  align-content: start;
  padding: 4px 20px 24px;
  overflow-y: auto;
}
section,
details {
  min-width: 0;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
}
section > * + * {
  margin-top: 8px;
}
.lead {
  --quiet: var(--lead-quiet);
  border-color: transparent;
  background: var(--lead);
}
h2,
h3,
summary {
  font-size: 1rem;
  font-weight: 700;
}
summary {
  margin: -14px 0;
  padding: 14px 0;
  cursor: pointer;
}
details h3 {
  margin-top: 14px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
small {
  display: block;
  color: var(--quiet);
  font-size: 0.85rem;
  font-weight: 400;
}
section strong {
  font-size: 1.125rem;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: baseline;
  justify-content: space-between;
}
.rail {
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--border);
}
.rail div {
  height: 100%;
  background: var(--ink);
}

ol {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
  padding: 0;
  color: var(--quiet);
  font-size: 0.75rem;
  line-height: 1.25;
  list-style: none;
  text-align: center;
}
li {
  padding: 3px 0;
  border-radius: 10px;
}
li span {
  display: block;
  min-height: 1.25em;
}
.present {
  --status: var(--good);
}
.late {
  --status: var(--warn);
}
.absent {
  --status: var(--bad);
}
.excused {
  --status: var(--calm);
}
li[class] {
  background: var(--status);
  color: var(--page);
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  font-size: 0.85rem;
}
.legend b {
  color: var(--status);
}
