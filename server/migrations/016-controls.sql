-- The history of vetting decisions. The latest one is also on the nonprofit's row.
CREATE TABLE vettings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  vetted_by uuid NOT NULL REFERENCES users,
  vetted_on date NOT NULL,
  -- Null where the nonprofit was found not eligible.
  eligible_until date,
  basis text NOT NULL,
  sanctions_checked boolean NOT NULL
);
CREATE INDEX ON vettings (nonprofit_id, sequence);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON vettings
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- The audit log's order, alone and under each of its filters.
CREATE INDEX ON activity (created_at, id);
CREATE INDEX ON activity (kind, created_at, id);
CREATE INDEX ON activity (actor_id, created_at, id);
CREATE INDEX ON activity (fund_id, created_at, id);
