/* Shared by WeasyPrint and the phones' web views. Tables lay out columns: all three agree on them. */
@font-face {
  font-family: 'Quitus Inter';
  font-weight: 400;
  src: url(../fonts/Inter-Regular.woff2);
}
@font-face {
  font-family: 'Quitus Inter';
  font-weight: 700;
  src: url(../fonts/Inter-Bold.woff2);
}
@page {
  size: A4;
  margin: 16mm 17mm 14mm;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    color: #5f6673;
    font: 8pt 'Quitus Inter';
  }
}
@page :first {
  @bottom-right {
    content: none;
  }
}

body {
  margin: 0;
  color: #111827;
  font:
    10pt/1.5 'Quitus Inter',
    sans-serif;
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
/* Pushes the footer to the bottom of a one-page document, with slack for iOS's larger print scale. */
main {
  min-height: 238mm;
}
h1 {
  margin: 0;
  font-size: 22pt;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin: 7mm 0 0;
  font-size: 14pt;
  break-after: avoid;
}
p {
  margin: 0;
}
table {
  width: 100%;
  border-spacing: 0;
}
td {
  padding: 0;
  vertical-align: top;
}
tr {
  break-inside: avoid;
}
.caption,
th {
  color: #5f6673;
  font-size: 7.5pt;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-align: left;
  text-transform: uppercase;
}
.caption {
  margin-bottom: 1mm;
}
.muted {
  color: #5f6673;
}
.multiline {
  white-space: pre-line;
}
.amount {
  text-align: right;
  white-space: nowrap;
}
.paragraph {
  margin-top: 5mm;
}

.header {
  padding-bottom: 5mm;
  border-bottom: 3px solid #f36031;
}
.subtitle {
  color: #5f6673;
  font-size: 11.5pt;
}
.number {
  font-size: 11pt;
  font-weight: 700;
}
.parties {
  margin-top: 6mm;
  table-layout: fixed;
}
.parties td {
  padding-right: 5mm;
}
.statement,
.note,
.mark {
  margin-top: 6mm;
  padding: 4.5mm 6mm;
  border-radius: 3mm;
  break-inside: avoid;
}
.statement {
  background: #fff3ec;
  font-size: 10.5pt;
}
.statement strong {
  white-space: nowrap;
}
.note {
  border: 0.75pt solid #e5e7eb;
}
.mark {
  margin-top: 3mm;
  padding: 1.5mm 4mm;
  font-size: 9pt;
  font-weight: 700;
}
.mark-void {
  background: #fee2e2;
  color: #b91c1c;
}
.mark-pending {
  background: #fef3c7;
  color: #92400e;
}
.watermark {
  position: fixed;
  top: 100mm;
  left: 0;
  width: 100%;
  color: rgba(185, 28, 28, 0.16);
  font-size: 96pt;
  font-weight: 700;
  text-align: center;
  text-transform: uppercase;
  transform: rotate(-30deg);
}

.lines {
  margin-top: 6mm;
}
.lines th {
  padding: 1.8mm 2mm;
  border-bottom: 0.75pt solid #111827;
}
.lines td {
  padding: 2.4mm 2mm;
  border-bottom: 0.75pt solid #e5e7eb;
}
.lines .total td {
  border-bottom: none;
  font-size: 13pt;
  font-weight: 700;
}
.dense .lines {
  margin-top: 3mm;
}
.dense .lines td {
  padding: 1mm 2mm;
}

.signature {
  width: 62mm;
  margin: 8mm 0 4mm auto;
  break-inside: avoid;
}
.dense .signature {
  margin-top: 5mm;
}
.signature img {
  display: block;
  max-width: 55mm;
  max-height: 20mm;
  margin: 1mm 0;
}
.footer {
  padding-top: 2.5mm;
  border-top: 0.75pt solid #e5e7eb;
  color: #5f6673;
  font-size: 7.5pt;
}
.footer .amount {
  padding-left: 12mm;
}

.letter .paragraph,
.letter .statement,
.letter .note {
  margin-top: 3mm;
}
.letter .statement,
.letter .note {
  padding: 3mm 5mm;
}
.letter .greeting {
  margin-top: 6mm;
}
.closing {
  break-inside: avoid;
}
