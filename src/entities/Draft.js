import * as z from "zod/mini";

// A draft has the id of the record being edited. formValues is not validated, so text over a limit is kept.
export const draftSchema = z.object({ repositoryName: z.string(), formValues: z.unknown() });
