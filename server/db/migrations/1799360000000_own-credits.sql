-- Up Migration

-- The credit and licence from a source's `credit.txt`, which win over the catalog's.
ALTER TABLE sources ADD COLUMN own_credit jsonb;

-- Down Migration

ALTER TABLE sources DROP COLUMN own_credit;
