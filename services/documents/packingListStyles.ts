import { html } from '../../utils/html';
import { BLOCK_HEIGHTS } from './packingLayout';

export const PACKING_LIST_STYLES = html`<style>
  header {
    display: flex;
    max-height: ${BLOCK_HEIGHTS.title}pt;
    padding-top: 14pt;
    border-top: 3pt solid var(--accent);
  }
  header .event {
    flex: 1;
    min-width: 0;
    margin-right: 24pt;
  }
  .overline {
    color: var(--accent);
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 1.2pt;
    text-transform: uppercase;
  }
  h1 {
    margin: 5pt 0;
    font: 700 22pt/1.2 var(--serif);
  }
  .summary {
    align-self: flex-start;
    min-width: 124pt;
    padding: 12pt 14pt;
    border-radius: 9pt;
    background: var(--tint);
    text-align: right;
    white-space: nowrap;
  }
  .summary strong {
    display: block;
    margin-bottom: 2pt;
    font: 700 16pt/1.2 var(--serif);
  }
  .heading {
    display: flex;
    align-items: flex-end;
    height: ${BLOCK_HEIGHTS.heading}pt;
    padding-bottom: 5pt;
    border-bottom: 1pt solid var(--text);
  }
  h2 {
    font: 700 13pt/1.2 var(--serif);
  }
  .heading p {
    white-space: nowrap;
    margin-left: 6pt;
  }
  .heading .subtotal {
    flex: 1;
    text-align: right;
  }
  .row {
    display: flex;
    align-items: center;
    height: ${BLOCK_HEIGHTS.row}pt;
    border-bottom: 0.5pt solid var(--rule);
  }
  .row > * {
    flex: none;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .checkbox {
    width: 14pt;
    height: 14pt;
    border: 1pt solid var(--text);
    border-radius: 3pt;
  }
  .checkbox svg {
    display: block;
    fill: none;
    stroke: var(--accent);
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .thumbnail {
    width: 32pt;
    height: 32pt;
    margin: 0 10pt;
    border-radius: 5pt;
    background: var(--tint);
    object-fit: cover;
  }
  .row .piece {
    flex: 1;
    min-width: 0;
    margin-right: 10pt;
  }
  .name {
    font-size: 10.5pt;
    font-weight: 600;
  }
  .materials {
    font-size: 8.5pt;
  }
  .numbers {
    min-width: 72pt;
  }
  .quantity {
    min-width: 76pt;
    margin-left: 8pt;
    text-align: right;
  }
  .amount {
    min-width: 66pt;
    margin-left: 8pt;
    text-align: right;
    font-weight: 600;
  }
  .total {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    height: ${BLOCK_HEIGHTS.total}pt;
    font: 700 14pt/1.2 var(--serif);
  }
</style>`;
