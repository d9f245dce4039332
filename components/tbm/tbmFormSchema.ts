import { mediumTextSchema } from '@harupum/domain/fields';
import { tbmFieldsSchema, tbmSubmissionSchema } from '@harupum/domain/tbmReport';
import { compact } from 'es-toolkit';
import { z } from 'zod';

// Blank rows are removed after each row is validated, so that an error keeps its row index.
const hazardRowsSchema = z
  .array(mediumTextSchema)
  .transform((rows) => compact(rows))
  .pipe(tbmFieldsSchema.shape.hazards);

export const draftFormSchema = tbmFieldsSchema
  .omit({ status: true })
  .extend({ hazards: hazardRowsSchema });
export const submissionFormSchema = tbmSubmissionSchema
  .omit({ status: true })
  .extend({ hazards: hazardRowsSchema });
