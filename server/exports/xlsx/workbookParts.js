const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Each style's place in `cellXfs` below. */
export const STYLES = {
  number: 0,
  text: 1,
  money: 2,
  percent: 3,
  minutes: 4,
  time: 5,
  day: 6,
  link: 7,
  heading: 8,
};

/** The files of a workbook other than its one sheet, by path. */
export const FIXED_PARTS = {
  '[Content_Types].xml': `${DECLARATION}
    <Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${PART_TYPE}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${PART_TYPE}.styles+xml"/>
      <Override PartName="/${SHEET_PATH}" ContentType="${PART_TYPE}.worksheet+xml"/>
    </Types>`,

  '_rels/.rels': `${DECLARATION}
    <Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${RELATION}/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,

  'xl/workbook.xml': `${DECLARATION}
    <workbook xmlns="${MAIN}" xmlns:r="${RELATION}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,

  'xl/_rels/workbook.xml.rels': `${DECLARATION}
    <Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${RELATION}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${RELATION}/styles" Target="styles.xml"/>
    </Relationships>`,

  'xl/styles.xml': `${DECLARATION}
    <styleSheet xmlns="${MAIN}">
      <numFmts count="5">
        <numFmt numFmtId="164" formatCode="0.00####"/>
        <numFmt numFmtId="165" formatCode="0.0%"/>
        <numFmt numFmtId="166" formatCode="[h]:mm"/>
        <numFmt numFmtId="167" formatCode="yyyy-mm-dd hh:mm:ss"/>
        <numFmt numFmtId="168" formatCode="yyyy-mm-dd"/>
      </numFmts>
      <fonts count="3">
        <font><sz val="11"/><name val="Calibri"/></font>
        <font><b/><sz val="11"/><name val="Calibri"/></font>
        <font><u/><sz val="11"/><color rgb="FF0563C1"/><name val="Calibri"/></font>
      </fonts>
      <fills count="2">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
      </fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="9">
        <xf numFmtId="0" fontId="0" xfId="0"/>
        <xf numFmtId="49" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="164" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="165" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="166" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="167" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="168" fontId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="0" fontId="2" xfId="0" applyFont="1"/>
        <xf numFmtId="49" fontId="1" xfId="0" applyNumberFormat="1" applyFont="1"/>
      </cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`,
};

const NARROWEST_COLUMN = 12;
const WIDEST_COLUMN = 40;
const USUAL_WIDTHS = { text: 22, time: 20, link: 40 };

/**
 * The sheet up to its first row. The headings stay in view, and a text column is formatted as text
 * all the way down, so a code typed under the last row keeps its zeros too.
 */
export function sheetStart(columns) {
  const formats = columns.map(({ heading, type = 'text' }, index) => {
    const wanted = Math.max(USUAL_WIDTHS[type] ?? NARROWEST_COLUMN, heading.length + 1);
    const width = Math.min(wanted, WIDEST_COLUMN);
    const number = index + 1;
    return `<col min="${number}" max="${number}" width="${width}" style="${STYLES[type]}" customWidth="1"/>`;
  });
  return `${DECLARATION}
    <worksheet xmlns="${MAIN}">
      <sheetViews><sheetView workbookViewId="0">
        <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
      </sheetView></sheetViews>
      <cols>${formats.join('')}</cols>
      <sheetData>`;
}

export const SHEET_END = '</sheetData></worksheet>';
