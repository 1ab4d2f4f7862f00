@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(/verify/inter.woff2) format('woff2');
}
:root {
  color-scheme: light dark;
  --background: #fff;
  --surface: #f4f5f8;
  --text: #121212;
  --secondary: #5f6470;
  --border: #e0e3e9;
  --success: #06734f;
  --error: #bf241b;
  --error-fill: #fdeae8;
  --warning: #8a5200;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1c1c1e;
    --text: #fff;
    --secondary: #a6aab4;
    --border: #34363b;
    --success: #4fd6a2;
    --error: #ff8a80;
    --error-fill: #401613;
    --warning: #ffc55c;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 32rem;
  margin: auto;
  padding: 32px 20px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.3 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
header {
  margin-bottom: 20px;
  text-align: center;
  text-wrap: balance;
}
header svg {
  width: 60px;
  height: 60px;
  padding: 7px;
  border-radius: 50%;
  background: currentColor;
  stroke: var(--background);
}
h1 {
  font-size: 1.625rem;
  letter-spacing: -0.03em;
}
h2 {
  margin: 20px 4px 8px;
  font-weight: 600;
}
.success {
  color: var(--success);
}
.error {
  color: var(--error);
}
.warning {
  color: var(--warning);
}
.secondary,
header p {
  color: var(--secondary);
}
h2,
dt,
small,
footer {
  color: var(--secondary);
  font-size: 0.875rem;
  letter-spacing: -0.01em;
}
small {
  font-weight: 400;
}
dd {
  font-weight: 600;
}
.card {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
.card.error {
  background: var(--error-fill);
}
.prose {
  font-weight: 400;
  white-space: pre-wrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
dd.chips {
  margin-top: 4px;
}
.chip {
  position: relative;
  padding: 2px 8px;
  border: 1px solid #121212;
  border-radius: 6px;
  overflow: hidden;
  background: #ff9419;
  color: #121212;
  font-weight: 800;
  letter-spacing: 0;
}
.plate {
  padding-left: 1.35em;
  background: #fff;
}
.trailer {
  background: #f0483c;
}
.band {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-content: end center;
  width: 1.5em;
  padding-bottom: 2px;
  background: #1642b8;
  color: #fff;
  font-size: 0.6em;
}
ol.card {
  gap: 0;
  padding-block: 0;
}
li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: baseline;
  gap: 2px 12px;
  padding: 12px 0;
}
li:first-child {
  font-weight: 600;
}
li + li {
  border-top: 1px solid var(--border);
}
li p {
  width: 100%;
}
.button {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  margin: 16px 0 28px;
  padding: 8px 14px;
  border-radius: 28px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
.button svg {
  width: 20px;
  height: 20px;
}
footer {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}
footer a {
  display: inline-block;
  padding: 15px;
  color: var(--text);
}
