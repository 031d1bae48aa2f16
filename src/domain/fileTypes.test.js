import { getFileExtension, getFileKind } from './fileTypes';

const GENERIC_MIME_TYPE = 'application/octet-stream';

describe('getFileExtension', () => {
  it.each([
    ['見積書 (改訂2) #3 5%.pdf', GENERIC_MIME_TYPE, 'pdf'],
    ['SCAN.PDF', GENERIC_MIME_TYPE, 'pdf'],
    ['見積書．ＰＤＦ', GENERIC_MIME_TYPE, 'pdf'],
    ['drawings.7z', GENERIC_MIME_TYPE, '7z'],
    ['prices.csv', 'text/plain', 'csv'],
    ['見積書', 'application/pdf', 'pdf'],
    ['見積2026.10.07', 'application/pdf', 'pdf'],
    ['見積書.最新', GENERIC_MIME_TYPE, null],
    ['quote.pdf/../oriai', GENERIC_MIME_TYPE, null],
  ])(
    'gives %j of type %s the extension %j',
    (originalName, mimeType, expectedExtension) => {
      expect(getFileExtension({ originalName, mimeType })).toBe(
        expectedExtension,
      );
    },
  );
});

describe('getFileKind', () => {
  it.each([
    ['原価計算.xlsx', 'excel'],
    ['IMG_0001.HEIC', 'image'],
    ['回答.msg', 'email'],
    ['bracket.dxf', 'other'],
    ['README', 'other'],
  ])('classifies %s as %s', (originalName, expectedKind) => {
    expect(getFileKind({ originalName, mimeType: GENERIC_MIME_TYPE })).toBe(
      expectedKind,
    );
  });
});
