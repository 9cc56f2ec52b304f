-- Up Migration

-- Stretches with different seasons are different features, so a feature has one season at most.
ALTER TABLE closure_rules RENAME COLUMN seasons TO season;
ALTER TABLE closure_rules ALTER COLUMN season DROP NOT NULL;
UPDATE closure_rules SET season = season -> 0;

-- Down Migration

UPDATE closure_rules SET season = '[]'::jsonb || coalesce(season, '[]');
ALTER TABLE closure_rules ALTER COLUMN season SET NOT NULL;
ALTER TABLE closure_rules RENAME COLUMN season TO seasons;
