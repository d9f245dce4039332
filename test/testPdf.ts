/** Has the header and the end-of-file marker that the server and the fake PDF view check. */
export const TEST_PDF = Buffer.from('%PDF-1.7\n%%EOF\n');
