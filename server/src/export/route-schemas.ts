import { Type } from 'typebox';
import { CalendarDate, ErrorBody, Language, createFileContent } from '../schemas.ts';

export const getExportSchema = {
  summary: 'Download the PDFs and a CSV of the shipments issued in a date range',
  querystring: Type.Object({
    from: CalendarDate,
    to: CalendarDate,
    language: Type.Optional(Language),
  }),
  response: { 200: createFileContent('application/zip'), default: ErrorBody },
};
