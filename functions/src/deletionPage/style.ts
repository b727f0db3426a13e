/** The look of LOOK.md. A test holds these colours to the app's palettes. */
export const style = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url("?font") format("woff2"); }
:root {
  color-scheme: light dark;
  --brand: #0A6A4B; --brandDeep: #064030; --onBrand: #FFFFFF; --brandText: #0A6A4B;
  --page: #FFFFFF; --surface: #FFFFFF; --text: #0B1C2D; --muted: #5F6775;
  --line: #E5E7EB; --fieldLine: #C4C6C9; --danger: #DC2626;
  --tones-waiting-fill: #FEF3C7; --tones-waiting-ink: #92400E;
  --tones-stopped-fill: #FEE2E2; --tones-stopped-ink: #991B1B;
}
@media (prefers-color-scheme: dark) {
  :root {
    --brandText: #34D399;
    --page: #0B1220; --surface: #111827; --text: #F9FAFB; --muted: #9CA3AF;
    --line: #1F2937; --fieldLine: #4B5563; --danger: #F87171;
    --tones-waiting-fill: #3A2A08; --tones-waiting-ink: #FCD34D;
    --tones-stopped-fill: #3F1518; --tones-stopped-ink: #FCA5A5;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 0.875rem/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header, main, footer { padding-inline: max(20px, 50% - 17rem); }
header { padding-block: 12px 52px; background: linear-gradient(var(--brand), var(--brandDeep)); color: var(--onBrand); }
header p { display: flex; align-items: center; justify-content: space-between; min-height: 44px; margin-bottom: 12px; }
header b { font-size: 1rem; font-weight: 800; letter-spacing: 3px; text-transform: uppercase; }
main { margin-top: -28px; padding-top: 28px; border-radius: 28px 28px 0 0; background: var(--page); gap: 24px; }
footer { display: flex; flex-wrap: wrap; column-gap: 24px; padding-block: 16px 28px; }
main, section, form, .field { display: flex; flex-direction: column; }
section, form { gap: 12px; }
.field { gap: 6px; }
h1 { font-size: 1.5rem; line-height: 1.25; font-weight: 700; }
h2 { font-size: 1.125rem; line-height: 1.35; font-weight: 700; }
label, strong { font-weight: 600; }
a { display: inline-flex; align-items: center; align-self: start; min-height: 44px; color: var(--brandText); font-weight: 600; }
header a { color: inherit; }
.muted { color: var(--muted); }
.lead { font-size: 1rem; }
ul { padding: 0 16px; border: 1px solid var(--line); border-radius: 14px; background: var(--surface); list-style: none; }
li { padding-block: 12px; }
li + li { border-top: 1px solid var(--line); }
.notice, .alert { padding: 12px 16px; border-radius: 14px; }
.notice { background: var(--tones-waiting-fill); color: var(--tones-waiting-ink); }
.alert { background: var(--tones-stopped-fill); color: var(--tones-stopped-ink); }
.error { color: var(--danger); }
input, button { width: 100%; min-height: 52px; padding: 8px 16px; font: inherit; font-size: 1rem; }
input { border: 1px solid var(--fieldLine); border-radius: 12px; background: var(--surface); color: inherit; }
input[aria-invalid="true"] { border-color: var(--danger); }
button { border: 1.5px solid var(--fieldLine); border-radius: 14px; background: none; color: inherit; font-weight: 700; cursor: pointer; }
button.main { border-color: var(--brand); background: var(--brand); color: var(--onBrand); }
button.danger { border-color: var(--danger); color: var(--danger); }
button:active, a:active { opacity: 0.7; }
`;
