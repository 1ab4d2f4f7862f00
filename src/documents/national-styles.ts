const SHARED_CSS = `
  h1 { line-height: 1.12; letter-spacing: -0.015em; }
  .facts { flex-wrap: wrap; }
  .facts > div { margin-right: 38px; }
  .facts b, .lead, .plate { display: block; font-weight: 700; line-height: 1.25; }
  .columns > .row > section { flex: 1; }
  .columns > .row > section + section { margin-left: 32px; }
  .heading { border-top: 2px solid #121212; font-size: 0.86em; letter-spacing: 0.03em;
    text-transform: uppercase; page-break-after: avoid; }
  .small { font-size: 0.86em; }
  .goods-row { border-bottom: 1px solid #d5d8df; }
  .goods-row .index { flex: none; width: 2.4em; }
  .goods-row .packages { flex: none; width: 165px; padding-left: 14px; }
  .goods-row .weight { flex: none; width: 135px; }
`;

/** Large type, for an inspector who reads the page on a phone. */
export const CONTROL_CSS = `${SHARED_CSS}
  body { font-size: 15.5px; }
  h1 { font-size: 31px; margin-bottom: 8px; max-width: 450px; }
  .facts { margin-top: 8px; }
  .facts > div { margin-top: 14px; }
  .facts b, .lead { font-size: 21px; }
  .plate { font-size: 34px; }
  section { padding-top: 26px; }
  .heading { padding: 9px 0 6px; }
  .goods-row { padding: 7px 0; }
  .goods-total { padding-top: 9px; }
  .event + .event { margin-top: 6px; }
`;

export const WAYBILL_CSS = `${SHARED_CSS}
  body { font-size: 12.5px; line-height: 1.3; }
  h1 { font-size: 31px; margin-bottom: 6px; }
  .facts > div { margin-top: 8px; }
  .facts b { font-size: 17px; }
  .lead { font-size: 15.5px; }
  .plate { font-size: 20px; }
  section { padding-top: 12px; }
  .heading { padding: 5px 0 3px; }
  .goods-row { padding: 3px 0; }
  .goods-total { padding-top: 4px; }
  .columns > .row > section + section { margin-left: 24px; }
  .facts > div { margin-right: 26px; }
  .signature-area { height: 64px; }
  .clauses { font-size: 10px; }
`;
