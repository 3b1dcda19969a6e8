// The browser build also runs in Node, so the preview and the commands share it.
import { parse } from 'csv-parse/browser/esm/sync';
import { z } from 'zod/v3';

export const numberCellSchema = z
  .string()
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, {
    message: 'must be a number with a decimal point',
  })
  .transform(Number);

/** Parses `text`, which starts with a header row. Errors name the line, column and value. */
export function parseCsv<Schema extends z.AnyZodObject>(
  text: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  return parse<z.output<Schema>, Record<string, string>>(text, {
    bom: true,
    delimiter: [',', ';', '\t'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    columns(header: string[]) {
      const columns = header.map(name => name.toLowerCase());
      const missingColumns = Object.keys(rowSchema.shape).filter(
        name => !columns.includes(name),
      );
      if (missingColumns.length > 0) {
        throw new Error(
          `the header must contain the columns ${missingColumns.join(',')}, got "${header.join(',')}"`,
        );
      }
      return columns;
    },
    on_record(record, { lines }) {
      const result = rowSchema.safeParse(record);
      if (!result.success) {
        const { path, message } = result.error.issues[0];
        const column = String(path[0]);
        throw new Error(
          `line ${lines}: ${column} ${message}, got "${record[column]}"`,
        );
      }
      return result.data;
    },
  });
}
