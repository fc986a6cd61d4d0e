export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0; }
body { max-width: 1160px; margin: auto; padding: 32px 16px 96px; background: #F9FAFB; color: #374151; font: 15px/1.5 system-ui, sans-serif; }
h1, h2, h3, strong, .now { color: #111827; }
h1 { font-size: 30px; }
h2 { font-size: 19px; }
h3 { font-size: 15px; }
a { color: #2563EB; }
ul { padding: 0; list-style: none; }
ol { padding-left: 62px; }
.top { max-width: 720px; margin-bottom: 24px; }
.faint { color: #6B7280; font-size: 14px; }
.now { font-size: 20px; font-weight: 600; }

main { display: grid; grid-template-columns: minmax(0, 1fr) 440px; gap: 24px; align-items: start; }
.column, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.card { padding: 16px; border: 1px solid #E5E7EB; border-radius: 16px; background: white; }
.card + h2 { margin-top: 16px; }
.card header, .person { display: flex; gap: 12px; align-items: center; }
.card header h3, .person div { flex: 1; min-width: 0; }
.disc { flex: none; width: 32px; border-radius: 50%; background: #EFF6FF; color: #1E40AF; font-weight: 700; line-height: 32px; text-align: center; }
.person, .messages li { padding: 10px 0; }
.person + .person, .messages li + li { border-top: 1px solid #E5E7EB; }
.facts { display: flex; flex-wrap: wrap; column-gap: 16px; font-variant-numeric: tabular-nums; }
.ready { padding: 2px 14px; border: 1px solid #A7F3D0; border-radius: 12px; background: #ECFDF3; }
.ready .faint { color: #065F46; }
.messages li:first-child p:last-child { color: #111827; font-weight: 600; }
.choices { display: flex; flex-wrap: wrap; gap: 6px; }
summary { padding: 11px 0; color: #2563EB; font-weight: 600; cursor: pointer; }

button, .button { flex: none; padding: 0 12px; border: 1px solid #2563EB; border-radius: 12px; background: white; color: #2563EB; font: 600 14px/42px system-ui, sans-serif; text-decoration: none; cursor: pointer; }
button[aria-pressed='false'] { border-color: #D1D5DB; color: #374151; }
button[aria-pressed='true'] { background: #2563EB; color: white; }
button[aria-pressed='true']::before { content: '✓ '; }
button[aria-disabled] { opacity: 0.5; cursor: progress; }
.ready .button { border-color: #047857; background: #047857; color: white; }
:is(button, .button):hover { filter: brightness(0.96); }
:is(button, .button):active { filter: brightness(0.88); }
:focus-visible { outline: 3px solid #111827; outline-offset: 2px; }

#trouble { position: fixed; inset: auto 16px 16px; }
#trouble:not(:empty) { padding: 14px 16px; border: 1px solid #FECACA; border-radius: 12px; background: #FEF2F2; color: #B91C1C; font-weight: 600; }
#status { position: fixed; clip-path: inset(50%); }

@media (min-width: 861px) {
  .side { position: sticky; top: 12px; max-height: calc(100vh - 24px); overflow-y: auto; }
}
@media (max-width: 860px) {
  main { grid-template-columns: minmax(0, 1fr); }
  ol { padding-left: 20px; }
}
`;
