import * as schema from '../api/schema';

export const MAX_GRANTS_PER_RUN = 200;

const paymentFields = {
  /** The ID of the grant. */
  id: schema.uuid(),
  /** Identifies the grant on a bank transfer. */
  reference: schema.string(),
  nonprofit_name: schema.string(),
  fund_name: schema.string(),
  amount_minor: schema.minor(),
  currency: schema.string(),
  submitted_on: schema.day(),
  /** The payment run that holds the grant. */
  holding_run_id: schema.nullable(schema.uuid()),
  /** The refusal code that the checks for payment now give the caller. */
  blocker: schema.nullable(schema.string()),
};

export const paymentSchema = schema.object(paymentFields);
export type Payment = schema.Infer<typeof paymentSchema>;

const runItemSchema = schema.object({
  ...paymentFields,
  status: schema.oneOf(['held', 'paid', 'released']),
  release_reason: schema.nullable(schema.string()),
});

const runFields = {
  id: schema.uuid(),
  number: schema.integer(),
  currency: schema.string(),
  created_at: schema.timestamp(),
  creator_name: schema.string(),
  download_count: schema.integer(),
  held_count: schema.integer(),
  paid_count: schema.integer(),
  /** Of the held and paid grants. */
  total_minor: schema.minor(),
};

export const paymentRunSchema = schema.object(runFields);
export type PaymentRun = schema.Infer<typeof paymentRunSchema>;

export const paymentRunDetailSchema = schema.object({
  ...runFields,
  items: schema.array(runItemSchema),
});
export type PaymentRunDetail = schema.Infer<typeof paymentRunDetailSchema>;
