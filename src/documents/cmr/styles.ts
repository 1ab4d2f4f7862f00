export const CMR_CSS = `
  body { font-size: 12px; line-height: 1.25; }
  h1 { font-size: 22px; line-height: 1.15; letter-spacing: -0.015em; }
  .emblem { flex: none; align-self: center; margin-right: 14px; padding: 5px 15px;
    border: 3px solid; border-radius: 50%; font-size: 26px; font-weight: 700; }
  .facts { flex-wrap: wrap; margin-bottom: 10px; }
  .facts > div { margin: 10px 36px 0 0; }
  .facts b { display: block; font-size: 19px; }
  .status-translations { align-self: center; margin-left: 10px; }
  .statement { padding-bottom: 6px; font-size: 10px; }
  .statement p + p { margin-top: 2px; }
  .lead { font-size: 13.5px; font-weight: 700; }
  .plate { font-size: 18px; font-weight: 700; }
  .small { font-size: 9.5px; }

  /* Each band has a whole frame and overlaps the next, so both are closed at a page break. */
  .band { margin-bottom: -1px; border: 1px solid; }
  .list { margin-bottom: -1px; }
  .list tbody td { padding-bottom: 1px; }
  header + .band, .cancellation + .band { page-break-inside: auto; }
  .band .row > .cell + .cell, .band .row > .stack + .stack { border-left: 1px solid; }
  .stack, .cell { flex: 1; }
  .stack > .cell + .cell { border-top: 1px solid; }
  .cell { padding: 3px 6px 4px; }
  .box { min-height: 38px; }
  .label { margin-bottom: 2px; font-size: 9px; font-weight: 400; }
  .box-number { margin-right: 3px; font-size: 11px; }
  .plates { margin: 5px 0 3px; }
  .plates > :first-child { margin-right: 10px; }
  .signature-area { height: 58px; }
  .clauses { padding-top: 6px; font-size: 8.5px; }

  .list .cell { padding: 3px 5px; }
  .column-6, .column-10 { flex: none; width: 104px; }
  .column-7, .column-11 { flex: none; width: 96px; }
  .column-8 { flex: none; width: 112px; }
  .column-12 { flex: none; width: 88px; }
  .wide-lines { border-top: 1px dotted; }
  .exemption { margin-top: 0; }
  .continuation { page-break-before: always; }
  .continuation > h2 { padding-bottom: 8px; font-size: 17px; }
`;
